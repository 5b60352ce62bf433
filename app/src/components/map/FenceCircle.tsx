import { View } from 'react-native';
import { Circle, Marker } from 'react-native-maps';
import { radii, spacing, themedStyles, useColors } from '../../theme';
import { AppText } from '../common/AppText';
import type { MapFence } from './types';

const ONE_FIFTH_OPAQUE = '33';

interface Props {
  fence: MapFence;
  /** Shows the name at the centre. Circles take no taps, so the tag does. */
  tagged: boolean;
  onPress?(id: string): void;
}

export function FenceCircle({ fence, tagged, onPress }: Props) {
  const styles = useStyles();
  const { primary } = useColors();
  const centre = { latitude: fence.latitude, longitude: fence.longitude };
  return (
    <>
      <Circle
        center={centre}
        radius={fence.radiusM}
        strokeWidth={2}
        strokeColor={primary}
        fillColor={primary + ONE_FIFTH_OPAQUE}
      />
      {tagged && (
        <Marker
          accessibilityLabel={fence.name}
          coordinate={centre}
          anchor={{ x: 0.5, y: 0.5 }}
          onPress={() => onPress?.(fence.id)}
        >
          <View style={styles.tag}>
            <AppText variant="label" numberOfLines={1}>
              {fence.name}
            </AppText>
          </View>
        </Marker>
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  tag: {
    maxWidth: 180,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
}));
