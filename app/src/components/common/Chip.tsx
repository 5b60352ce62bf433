import { radii, spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
  icon?: IconName;
  /** Given for a chip that opens a sheet: its name for screen readers. Without it, the chip is a radio button. */
  menuLabel?: string;
}

export function Chip({ label, selected, onPress, icon, menuLabel }: Props) {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={menuLabel ? 'button' : 'radio'}
      aria-label={menuLabel ?? label}
      aria-checked={menuLabel ? undefined : selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        !!menuLabel && styles.menu,
        selected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <AppText
        variant="label"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
      {menuLabel ? <Icon name="chevron-down" size={18} color={ink} /> : null}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Menus share their row equally, so a long choice is cut short instead of moving the others.
  menu: { flexGrow: 1, flexBasis: 136 },
  label: { flexGrow: 1 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
