import { ActivityIndicator } from 'react-native';
import { radii, sizes, spacing, themedStyles, useColors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const INKS = {
  filled: 'onPrimary',
  outlined: 'primary',
  plain: 'primary',
  danger: 'errorText',
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof INKS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy = false,
  disabled = false,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText variant="button" color={ink} centred>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1.5, borderColor: colors.primary },
  plain: {},
  danger: { borderWidth: 1.5, borderColor: colors.error },
}));
