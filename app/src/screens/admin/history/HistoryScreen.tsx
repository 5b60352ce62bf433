import { useTranslation } from 'react-i18next';
import { useManagedAffiliationsQuery } from '../../../api/affiliationService';
import { useGeofencesQuery } from '../../../api/geofenceService';
import { IconButton } from '../../../components/common/IconButton';
import { EventList } from '../../../components/events/EventList';
import { Screen } from '../../../components/layout/Screen';
import { Toolbar } from '../../../components/layout/Toolbar';
import { useDates } from '../../../hooks/useDates';
import { useLiveRefresh } from '../../../hooks/useLiveRefresh';
import type { TabProps } from '../../../navigation/routes';
import { DatesFilter } from './DatesFilter';
import { MemberFilter } from './MemberFilter';
import { RecordFilter } from './RecordFilter';

export function HistoryScreen({ route, navigation }: TabProps<'History'>) {
  const { t } = useTranslation();
  const today = useDates().daysAgo(0);
  const chosen = route.params ?? {};
  const {
    from = today,
    to = today,
    affiliationId,
    userId,
    geofenceId,
  } = chosen;
  const affiliations = useManagedAffiliationsQuery();
  const geofences = useGeofencesQuery({ affiliationId });
  useLiveRefresh(affiliations.refetch);
  useLiveRefresh(geofences.refetch);

  const reset = Object.values(chosen).some(Boolean)
    ? {
        label: t('console.history.reset'),
        onPress: () => navigation.replaceParams({}),
      }
    : undefined;

  const toolbar = (
    <Toolbar>
      <DatesFilter days={{ from, to }} onChange={navigation.setParams} />
      <RecordFilter
        kind="affiliation"
        query={affiliations}
        id={affiliationId}
        // A member or a geofence chosen before would belong to another affiliation.
        onChoose={id =>
          id === affiliationId ||
          navigation.setParams({
            affiliationId: id,
            ...(id && { userId: undefined, geofenceId: undefined }),
          })
        }
      />
      <MemberFilter
        affiliationId={affiliationId}
        id={userId}
        onChoose={id => navigation.setParams({ userId: id })}
      />
      <RecordFilter
        kind="geofence"
        query={geofences}
        id={geofenceId}
        onChoose={id => navigation.setParams({ geofenceId: id })}
      />
    </Toolbar>
  );

  return (
    <Screen
      title={t('console.history.title')}
      action={reset && <IconButton icon="filter-remove-outline" {...reset} />}
      toolbar={toolbar}
      scroll={false}
    >
      <EventList
        filter={{ from, to, affiliationId, userId, geofenceId }}
        empty={{
          icon: 'calendar-blank-outline',
          title: t('console.history.empty'),
          message: t('console.history.emptyHint'),
        }}
      />
    </Screen>
  );
}
