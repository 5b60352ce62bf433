import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUsersInfiniteQuery } from '../../../api/userService';
import { SearchField } from '../../../components/forms/SearchField';
import { PagedList } from '../../../components/layout/PagedList';
import { usePages } from '../../../hooks/usePages';
import { useSearch } from '../../../hooks/useSearch';
import type { TabProps } from '../../../navigation/routes';
import { AffiliationTab } from '../AffiliationTab';
import { MemberCard } from './MemberCard';

export function MembersScreen({ route, navigation }: TabProps<'Members'>) {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <AffiliationTab
      title={t('console.tabs.members')}
      affiliationId={route.params?.affiliationId}
      onChoose={affiliationId => navigation.setParams({ affiliationId })}
      addLabel={t('console.members.add')}
      onEdit={(affiliationId, userId) =>
        navigation.navigate('MemberEditor', { affiliationId, userId })
      }
      tools={
        <View style={styles.search}>
          <SearchField {...search.field} label={t('console.members.search')} />
        </View>
      }
    >
      {({ id }, edit) => (
        <MemberList
          key={`${id} ${search.term}`}
          affiliationId={id}
          q={search.term}
          edit={edit}
        />
      )}
    </AffiliationTab>
  );
}

interface ListProps {
  affiliationId: string;
  q: string | undefined;
  edit?(userId: string): void;
}

function MemberList({ edit, ...search }: ListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      underAddButton
      testID="member-list"
      pages={usePages(useUsersInfiniteQuery(search))}
      keyExtractor={user => user.id}
      renderRow={user => (
        <MemberCard user={user} onPress={edit && (() => edit(user.id))} />
      )}
      empty={{
        icon: 'account-search-outline',
        title: t(search.q ? 'common.search.noMatch' : 'console.members.empty'),
        message: t(`console.members.${search.q ? 'noMatchHint' : 'emptyHint'}`),
      }}
    />
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 2, flexBasis: 280 },
});
