import type { Affiliation } from '@geofence/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useManagedAffiliationsQuery } from '../../api/affiliationService';
import { ArchivedBanner } from '../../components/common/ArchivedBanner';
import { AddButton } from '../../components/common/AddButton';
import { MenuChip } from '../../components/common/MenuChip';
import { Screen } from '../../components/layout/Screen';
import { Toolbar } from '../../components/layout/Toolbar';
import { ChooserSheet } from '../../components/sheets/ChooserSheet';
import { optionOf } from '../../components/sheets/OptionList';
import { Loaded } from '../../components/states/Loaded';
import { useLiveRefresh } from '../../hooks/useLiveRefresh';
import { page } from '../../theme';
import { NoAffiliation } from './NoAffiliation';

interface Props {
  title: string;
  affiliationId: string | undefined;
  onChoose(affiliationId: string | undefined): void;
  tools: ReactNode;
  addLabel: string;
  /** Opens the editor for a record, or for a new one. */
  onEdit(affiliationId: string, id?: string): void;
  /** `edit` is undefined while the affiliation is archived. */
  children(affiliation: Affiliation, edit?: (id: string) => void): ReactNode;
}

/** A tab that lists the records of one affiliation at a time, starting with the admin's own. */
export function AffiliationTab(props: Props) {
  const { t } = useTranslation();
  const query = useManagedAffiliationsQuery();
  useLiveRefresh(query.refetch);
  const all = query.data ?? [];
  const shown = all.find(({ id }) => id === props.affiliationId) ?? all[0];

  function content(affiliation: Affiliation) {
    const edit = (id?: string) => props.onEdit(affiliation.id, id);
    return affiliation.status === 'archived' ? (
      <>
        <View style={styles.notice}>
          <ArchivedBanner />
        </View>
        {props.children(affiliation)}
      </>
    ) : (
      <>
        {props.children(affiliation, edit)}
        <AddButton label={props.addLabel} onPress={edit} />
      </>
    );
  }

  const toolbar = (
    <Toolbar>
      {shown && all.length > 1 && (
        <MenuChip
          label={t('console.affiliation.label')}
          value={shown.name}
          selected={false}
          renderSheet={sheet => (
            <ChooserSheet
              {...sheet}
              query={query}
              options={all.map(optionOf)}
              chosen={[shown.id]}
              onChoose={props.onChoose}
            />
          )}
        />
      )}
      {props.tools}
    </Toolbar>
  );

  return (
    <Screen title={props.title} toolbar={toolbar} scroll={false}>
      <Loaded query={query}>
        {() => (shown ? content(shown) : <NoAffiliation />)}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { ...page, paddingBottom: 0 },
});
