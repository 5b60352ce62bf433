import type { Affiliation } from '@geofence/contract';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useAllAffiliationsQuery } from '../../api/affiliationService';
import { AddButton } from '../../components/common/AddButton';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { SignOutButton } from '../../components/common/SignOutButton';
import { CardList } from '../../components/layout/CardList';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/states/Loaded';
import { useLiveRefresh } from '../../hooks/useLiveRefresh';
import type { OperatorProps } from '../../navigation/routes';

export function AffiliationsScreen({
  navigation,
}: OperatorProps<'Affiliations'>) {
  const { t } = useTranslation();
  const query = useAllAffiliationsQuery();
  useLiveRefresh(query.refetch);
  const edit = (affiliationId?: string) =>
    navigation.navigate('AffiliationEditor', { affiliationId });

  const card = ({ id, name, status, createdAt }: Affiliation) => (
    <Card
      testID="affiliation-row"
      stripe={status === 'active' ? 'info' : 'neutral'}
      onPress={() => edit(id)}
    >
      <Row spread>
        <AppText variant="card">{name}</AppText>
        {status === 'archived' && (
          <Badge tone="neutral" label={t('console.affiliation.archived')} />
        )}
      </Row>
      <AppText variant="secondary" color="secondaryText">
        {t('console.operator.created', {
          date: moment(createdAt).format('D MMM YYYY'),
        })}
      </AppText>
    </Card>
  );

  return (
    <Screen
      title={t('console.operator.title')}
      action={<SignOutButton compact />}
      scroll={false}
    >
      <Loaded query={query}>
        {affiliations => (
          <CardList
            underAddButton
            query={query}
            data={affiliations}
            renderItem={({ item }) => card(item)}
            empty={{
              icon: 'domain',
              title: t('console.operator.empty'),
              message: t('console.operator.emptyHint'),
            }}
          />
        )}
      </Loaded>
      <AddButton label={t('console.operator.add')} onPress={edit} />
    </Screen>
  );
}
