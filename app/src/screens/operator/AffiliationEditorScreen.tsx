import { affiliationSchema, type Affiliation } from '@geofence/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  useAffiliationQuery,
  useSaveAffiliationMutation,
} from '../../api/affiliationService';
import { AppText } from '../../components/common/AppText';
import { ArchivedBanner } from '../../components/common/ArchivedBanner';
import { ConfirmedButton } from '../../components/common/ConfirmedButton';
import { showToast } from '../../components/common/toast';
import {
  EditorLoader,
  EditorScreen,
} from '../../components/forms/EditorScreen';
import { NameField } from '../../components/forms/NameField';
import { Group } from '../../components/layout/Group';
import { Screen } from '../../components/layout/Screen';
import { useDraftId } from '../../hooks/useDraftId';
import { useEditor } from '../../hooks/useEditor';
import type { OperatorProps } from '../../navigation/routes';
import { AdminList } from './AdminList';

type Props = OperatorProps<'AffiliationEditor'>;

export function AffiliationEditorScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const { affiliationId } = route.params;
  const query = useAffiliationQuery(affiliationId ?? skipToken);
  if (!affiliationId) {
    return <AffiliationForm navigation={navigation} />;
  }
  return (
    <EditorLoader title={t('console.operator.editTitle')} query={query}>
      {affiliation =>
        affiliation.status === 'active' ? (
          <AffiliationForm navigation={navigation} affiliation={affiliation} />
        ) : (
          <Screen
            title={t('console.affiliation.label')}
            onBack={navigation.goBack}
          >
            <AppText variant="screen">{affiliation.name}</AppText>
            <ArchivedBanner />
            <AdminList affiliation={affiliation} />
            <StatusButton affiliation={affiliation} />
          </Screen>
        )
      }
    </EditorLoader>
  );
}

function AffiliationForm({
  navigation,
  affiliation,
}: Pick<Props, 'navigation'> & { affiliation?: Affiliation }) {
  const { t } = useTranslation();
  const [saveAffiliation] = useSaveAffiliationMutation();
  const draftId = useDraftId();
  const { control, submit, leave, status } = useEditor(affiliationSchema, {
    name: affiliation?.name ?? '',
  });

  const save = submit(async values => {
    const { id, name } = await saveAffiliation({
      id: affiliation?.id,
      data: affiliation ? values : { ...values, draftId },
    }).unwrap();
    showToast(t('console.saved', { name }));
    // A new affiliation stays open, since its first admin is the next thing it needs.
    leave(
      affiliation
        ? undefined
        : () => navigation.setParams({ affiliationId: id }),
    );
  });

  return (
    <EditorScreen
      title={t(`console.operator.${affiliation ? 'editTitle' : 'newTitle'}`)}
      status={status}
      onSave={save}
    >
      <Group>
        <NameField
          control={control}
          name="name"
          hint={t('console.operator.nameHint')}
          onSubmit={save}
        />
      </Group>
      {affiliation && (
        <>
          <AdminList
            affiliation={affiliation}
            onInvite={() =>
              navigation.navigate('AdminInvite', {
                affiliationId: affiliation.id,
                affiliationName: affiliation.name,
              })
            }
          />
          <StatusButton affiliation={affiliation} />
        </>
      )}
    </EditorScreen>
  );
}

const CHANGES = {
  active: { verb: 'archive', to: 'archived', icon: 'archive-outline' },
  archived: { verb: 'restore', to: 'active', icon: 'restore' },
} as const;

function StatusButton({ affiliation }: { affiliation: Affiliation }) {
  const { t } = useTranslation();
  const [saveAffiliation] = useSaveAffiliationMutation();
  const { id, name, status } = affiliation;
  const { verb, to, icon } = CHANGES[status];
  return (
    <ConfirmedButton
      icon={icon}
      harmless={to === 'active'}
      label={t(`console.operator.${verb}`)}
      title={t(`console.operator.${verb}Title`, { name })}
      message={t(`console.operator.${verb}Message`)}
      confirmLabel={t(`console.operator.${verb}Confirm`)}
      action={() => saveAffiliation({ id, data: { status: to } }).unwrap()}
    />
  );
}
