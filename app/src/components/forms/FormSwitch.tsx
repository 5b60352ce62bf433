import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, Switch } from 'react-native';
import { useColors } from '../../theme';
import { ListRow } from '../layout/ListRow';
import type { Bound } from './FormField';

interface Props {
  label: string;
  detail?: string;
}

/** A row with a switch whose value lives in a react-hook-form. */
export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  label,
  detail,
}: Bound<Values, Output> & Props) {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  return (
    <ListRow
      title={label}
      detail={detail}
      error={fieldState.error?.message}
      trailing={
        <Switch
          accessibilityLabel={label}
          value={field.value}
          onValueChange={field.onChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={colors.thumb}
          hitSlop={12}
          {...Platform.select({
            web: { activeThumbColor: colors.thumb, style: styles.web },
          })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  web: { width: 48, height: 26 },
});
