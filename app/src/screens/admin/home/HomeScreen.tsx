import type { CountedAffiliation } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { useManagedAffiliationsQuery } from '../../../api/affiliationService';
import { Card } from '../../../components/common/Card';
import { Figures } from '../../../components/common/Figures';
import { SectionTitle } from '../../../components/common/SectionTitle';
import { Screen } from '../../../components/layout/Screen';
import { Loaded, StaleNotice } from '../../../components/states/Loaded';
import { useLiveRefresh } from '../../../hooks/useLiveRefresh';
import type { TabProps } from '../../../navigation/routes';
import { NotificationsBanner } from '../alerts/NotificationsBanner';
import { NoAffiliation } from '../NoAffiliation';
import { AffiliationCard } from './AffiliationCard';
import { LatestAlerts } from './LatestAlerts';

export function HomeScreen({ navigation }: TabProps<'Home'>) {
  const { t } = useTranslation();
  const query = useManagedAffiliationsQuery();
  useLiveRefresh(query.refetch);

  const overview = (affiliations: CountedAffiliation[]) => (
    <>
      <Totals affiliations={affiliations} />
      <SectionTitle>{t('console.home.affiliations')}</SectionTitle>
      {affiliations.map(affiliation => (
        <AffiliationCard
          key={affiliation.id}
          affiliation={affiliation}
          onOpen={tab =>
            navigation.navigate(tab, { affiliationId: affiliation.id })
          }
        />
      ))}
    </>
  );

  return (
    <Screen title={t('console.home.title')}>
      <StaleNotice query={query} />
      <NotificationsBanner />
      <Loaded query={query}>
        {all => (all.length > 0 ? overview(all) : <NoAffiliation />)}
      </Loaded>
      <LatestAlerts />
    </Screen>
  );
}

function Totals({ affiliations }: { affiliations: CountedAffiliation[] }) {
  const { t } = useTranslation();
  const total = (count: 'insideCount' | 'silentInsideCount' | 'memberCount') =>
    affiliations
      .filter(({ status }) => status === 'active')
      .reduce((sum, affiliation) => sum + affiliation[count], 0)
      .toLocaleString();
  return (
    <Card>
      <Figures
        items={[
          {
            label: t('console.home.inside'),
            value: total('insideCount'),
            color: 'primary',
          },
          {
            label: t('console.home.silent'),
            value: total('silentInsideCount'),
          },
          { label: t('console.home.members'), value: total('memberCount') },
        ]}
      />
    </Card>
  );
}
