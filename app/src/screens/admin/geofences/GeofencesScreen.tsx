import type { Geofence } from '@geofence/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGeofencesQuery } from '../../../api/geofenceService';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { CardList } from '../../../components/layout/CardList';
import { Row } from '../../../components/layout/Row';
import { FenceMap } from '../../../components/map/FenceMap';
import { Loaded } from '../../../components/states/Loaded';
import { useLiveRefresh } from '../../../hooks/useLiveRefresh';
import type { TabProps } from '../../../navigation/routes';
import { AffiliationTab } from '../AffiliationTab';

const VIEWS = [
  { name: 'list', icon: 'format-list-bulleted' },
  { name: 'map', icon: 'map-outline' },
] as const;

export function GeofencesScreen({ route, navigation }: TabProps<'Geofences'>) {
  const { t } = useTranslation();
  const [view, setView] = useState<'list' | 'map'>('list');
  return (
    <AffiliationTab
      title={t('console.tabs.geofences')}
      affiliationId={route.params?.affiliationId}
      onChoose={affiliationId => navigation.setParams({ affiliationId })}
      addLabel={t('console.geofences.add')}
      onEdit={(affiliationId, geofenceId) =>
        navigation.navigate('GeofenceEditor', { affiliationId, geofenceId })
      }
      tools={
        <Row role="radiogroup" aria-label={t('console.geofences.view')}>
          {VIEWS.map(({ name, icon }) => (
            <Chip
              key={name}
              icon={icon}
              label={t(`console.geofences.${name}`)}
              selected={view === name}
              onPress={() => setView(name)}
            />
          ))}
        </Row>
      }
    >
      {({ id }, edit) => (
        <Fences
          key={id}
          affiliationId={id}
          onMap={view === 'map'}
          edit={edit}
        />
      )}
    </AffiliationTab>
  );
}

interface FencesProps {
  affiliationId: string;
  onMap: boolean;
  edit?(geofenceId: string): void;
}

function Fences({ affiliationId, onMap, edit }: FencesProps) {
  const { t } = useTranslation();
  const query = useGeofencesQuery({ affiliationId });
  useLiveRefresh(query.refetch);

  const tagged = (fence: Geofence) =>
    fence.active
      ? fence
      : {
          ...fence,
          name: t('console.geofences.inactiveName', { name: fence.name }),
        };

  return (
    <Loaded query={query}>
      {fences =>
        onMap && fences.length > 0 ? (
          <FenceMap fences={fences.map(tagged)} onPressFence={edit} />
        ) : (
          <CardList
            underAddButton
            testID="geofence-list"
            query={query}
            data={fences}
            renderItem={({ item }) => (
              <FenceCard fence={item} onPress={edit && (() => edit(item.id))} />
            )}
            empty={{
              icon: 'map-marker-radius-outline',
              title: t('console.geofences.empty'),
              message: t('console.geofences.emptyHint'),
            }}
          />
        )
      }
    </Loaded>
  );
}

function FenceCard({ fence, onPress }: { fence: Geofence; onPress?(): void }) {
  const { t } = useTranslation();
  return (
    <Card
      testID="geofence-row"
      stripe={fence.active ? 'info' : 'neutral'}
      onPress={onPress}
    >
      <Row spread>
        <AppText variant="card">{fence.name}</AppText>
        {!fence.active && (
          <Badge tone="neutral" label={t('console.inactive')} />
        )}
      </Row>
      <AppText variant="secondary" color="secondaryText">
        {t('console.geofences.summary', {
          radiusM: fence.radiusM,
          latitude: fence.latitude.toFixed(4),
          longitude: fence.longitude.toFixed(4),
        })}
      </AppText>
    </Card>
  );
}
