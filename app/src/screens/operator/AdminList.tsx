import type { Affiliation, User } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import {
  useAdminsQuery,
  useWithdrawAdminMutation,
} from '../../api/affiliationService';
import { Button } from '../../components/common/Button';
import { ConfirmedButton } from '../../components/common/ConfirmedButton';
import { Group } from '../../components/layout/Group';
import { ListRow } from '../../components/layout/ListRow';
import { Loaded } from '../../components/states/Loaded';
import { useLiveRefresh } from '../../hooks/useLiveRefresh';

export function AdminList(props: {
  affiliation: Affiliation;
  onInvite?(): void;
}) {
  const { t } = useTranslation();
  const { affiliation, onInvite } = props;
  const query = useAdminsQuery(affiliation.id);
  useLiveRefresh(query.refetch);
  const [withdraw] = useWithdrawAdminMutation();

  const row = ({ id, displayName: name, phone, active }: User) => (
    <ListRow
      key={id}
      title={name}
      detail={active ? phone : t('console.operator.inactiveAdmin', { phone })}
      trailing={
        <ConfirmedButton
          compact
          icon="account-remove-outline"
          label={t('console.operator.withdraw', { name })}
          title={t('console.operator.withdrawTitle', { name })}
          message={t('console.operator.withdrawMessage', {
            name: affiliation.name,
          })}
          confirmLabel={t('console.operator.withdrawConfirm')}
          action={() =>
            withdraw({ affiliationId: affiliation.id, userId: id }).unwrap()
          }
        />
      }
    />
  );

  return (
    <Group rows title={t('console.operator.admins')}>
      {query.currentData?.length ? (
        query.currentData.map(row)
      ) : (
        <Loaded query={query}>
          {() => (
            <ListRow
              title={t('console.operator.noAdmins')}
              detail={t('console.operator.noAdminsHint')}
            />
          )}
        </Loaded>
      )}
      {onInvite && (
        <Button
          variant="plain"
          icon="account-plus-outline"
          label={t('console.operator.invite')}
          onPress={onInvite}
        />
      )}
    </Group>
  );
}
