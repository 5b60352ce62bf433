import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import {
  useUserNameQuery,
  useUsersInfiniteQuery,
} from '../../../api/userService';
import { MenuChip } from '../../../components/common/MenuChip';
import {
  OptionList,
  OptionSearch,
} from '../../../components/sheets/OptionList';
import { Sheet } from '../../../components/sheets/Sheet';
import { Loaded, StaleNotice } from '../../../components/states/Loaded';
import { usePages } from '../../../hooks/usePages';
import { useSearch } from '../../../hooks/useSearch';

interface Props {
  affiliationId: string | undefined;
  id: string | undefined;
  onChoose(id: string | undefined): void;
}

export function MemberFilter(props: Props) {
  const { t } = useTranslation();
  const { currentData: name } = useUserNameQuery(props.id ?? skipToken);
  return (
    <MenuChip
      label={t('console.history.member.label')}
      // An alert can name someone who has since been deleted or moved away.
      value={name ?? t(`console.history.member.${props.id ? 'one' : 'all'}`)}
      selected={props.id !== undefined}
      renderSheet={sheet => <MemberSheet {...props} {...sheet} />}
    />
  );
}

/** Members can run to thousands, so the server searches and pages them. */
function MemberSheet(props: Props & { title: string; onClose(): void }) {
  const { t } = useTranslation();
  const { affiliationId, title, onClose } = props;
  const { field, term } = useSearch();
  const query = useUsersInfiniteQuery({ affiliationId, q: term });
  const { items, loadMore } = usePages(query);
  const options = items.map(({ id, displayName, phone }) => ({
    id,
    title: displayName,
    detail: phone,
  }));
  const everyone = { id: undefined, title: t('console.history.member.all') };
  return (
    <Sheet tall title={title} onClose={onClose}>
      <OptionSearch {...field} />
      <StaleNotice query={query} />
      <Loaded query={query}>
        {() => (
          <OptionList
            options={term ? options : [everyone, ...options]}
            chosen={[props.id]}
            onEndReached={loadMore}
            onChoose={id => {
              props.onChoose(id);
              onClose();
            }}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
