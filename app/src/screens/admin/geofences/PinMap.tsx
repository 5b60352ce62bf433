import { centreSchema } from '@geofence/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { FenceMap } from '../../../components/map/FenceMap';
import type { Point } from '../../../device/types';
import { radii, spacing, themedStyles } from '../../../theme';
import { drawnRadius, type GeofenceFieldProps } from './geofenceForm';

/** The fence as the form now describes it. No pin is placed until someone has chosen a centre. */
export function PinMap({
  control,
  onMovePin,
}: GeofenceFieldProps & { onMovePin(point: Point): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [name, latitude, longitude, radius] = useWatch({
    control,
    name: ['name', 'latitude', 'longitude', 'radiusM'],
  });
  const typed = { latitude, longitude };

  if (!centreSchema.isValidSync(typed)) {
    return (
      <View style={[styles.frame, styles.empty]}>
        <Icon name="map-marker-radius-outline" size={32} />
        <AppText variant="secondary" color="secondaryText" centred>
          {t('console.geofence.noCentre')}
        </AppText>
      </View>
    );
  }
  const fence = {
    ...centreSchema.cast(typed),
    id: 'edited',
    name,
    radiusM: drawnRadius(radius),
  };
  return (
    <View style={styles.frame}>
      <FenceMap fences={[fence]} onMovePin={onMovePin} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    height: 260,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
}));
