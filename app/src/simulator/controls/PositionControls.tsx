import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { Group } from '../../components/layout/Group';
import { ListRow } from '../../components/layout/ListRow';
import { fenceBounds } from '../../components/map/fenceBounds';
import type { Point, Region } from '../../device/types';
import { beyondEdgeM } from '../../monitoring/geometry';
import { EXIT_MARGIN_M } from '../../monitoring/reading';
import { useAppSelector } from '../../store/hooks';
import { radii, spacing, themedStyles } from '../../theme';
import { t } from '../i18n';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import { usePhoneState } from '../tab/tabPhone';

const LeafletMap = lazy(async () => ({
  default: (await import('../../components/map/leaflet/LeafletMap')).LeafletMap,
}));

/** Due east of a fence, and well past the margin that an exit needs. */
const outsideOf = (fence: Region): Point => ({
  latitude: fence.latitude,
  longitude: fenceBounds([
    { ...fence, radiusM: fence.radiusM + 3 * EXIT_MARGIN_M },
  ]).east,
});

export function PositionControls({ phone }: { phone: SimulatedPhone }) {
  const styles = useStyles();
  const { position } = usePhoneState(phone);
  const fences = useAppSelector(state => state.monitoring.fences);
  const title = t('controls.position');
  if (fences.length === 0) {
    return (
      <Group title={title}>
        <AppText color="secondaryText">{t('controls.noFences')}</AppText>
      </Group>
    );
  }
  const nearest = fences.reduce((best, fence) =>
    beyondEdgeM(position, fence) < beyondEdgeM(position, best) ? fence : best,
  );
  const pin = {
    point: position,
    label: t('controls.pin'),
    onMove: (point: Point) => phone.moveTo(point),
  };

  return (
    <Group rows title={title} note={t('controls.mapHint')}>
      <View style={styles.map}>
        <Suspense>
          <LeafletMap fences={[nearest]} pin={pin} />
        </Suspense>
      </View>
      {fences.map(fence => {
        const move = beyondEdgeM(position, fence) <= 0 ? 'exit' : 'enter';
        const button = (
          <Touchable
            aria-label={t(`controls.${move}Fence`, { name: fence.name })}
            onPress={() =>
              phone.moveTo(move === 'enter' ? fence : outsideOf(fence))
            }
            style={styles.walk}
          >
            <AppText variant="overline" color="onPrimary" centred>
              {t(`controls.${move}`)}
            </AppText>
          </Touchable>
        );
        return <ListRow key={fence.id} title={fence.name} trailing={button} />;
      })}
    </Group>
  );
}

const useStyles = themedStyles(colors => ({
  map: { height: 190 },
  walk: {
    width: 104,
    justifyContent: 'center',
    marginVertical: -spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
}));
