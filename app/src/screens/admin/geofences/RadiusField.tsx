import {
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  parseMetres,
  RELIABLE_RADIUS_M,
} from '@geofence/contract';
import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormField } from '../../../components/forms/FormField';
import { sizes, useColors } from '../../../theme';
import { drawnRadius, type GeofenceFieldProps } from './geofenceForm';

const STEP_M = 50;

export function RadiusField({
  control,
  onSubmit,
}: GeofenceFieldProps & { onSubmit(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { field } = useController({ control, name: 'radiusM' });
  const radius = drawnRadius(field.value);
  const isSmall =
    radius < RELIABLE_RADIUS_M && radius === parseMetres(field.value);
  return (
    <View>
      <FormField
        control={control}
        name="radiusM"
        label={t('console.geofence.radius')}
        hint={
          isSmall
            ? t('console.geofence.smallRadius', { metres: RELIABLE_RADIUS_M })
            : undefined
        }
        inputMode="numeric"
        onSubmitEditing={onSubmit}
      />
      <Slider
        accessibilityLabel={t('console.geofence.radiusSlider')}
        accessibilityValue={{
          min: MIN_RADIUS_M,
          max: MAX_RADIUS_M,
          now: Math.round(radius),
        }}
        minimumValue={MIN_RADIUS_M}
        maximumValue={MAX_RADIUS_M}
        step={STEP_M}
        value={radius}
        onValueChange={value => field.onChange(String(value))}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touch },
});
