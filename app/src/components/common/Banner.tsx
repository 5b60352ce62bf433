import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, useScheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

interface Props {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ tone, title, message, icon, action }: Props) {
  const isDark = useScheme() === 'dark';
  const { tint, deep } = tones[tone];
  const [ink, ground] = isDark ? [tint, deep] : [tones[tone].ink, tint];
  return (
    <View
      role={tone === 'error' || tone === 'warning' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: ground }]}
    >
      <Icon name={icon ?? ICONS[tone]} size={20} ink={ink} />
      <View style={styles.words}>
        {title ? (
          <AppText variant="label" style={{ color: ink }}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" style={{ color: ink }}>
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, { borderColor: ink }]}
          >
            <AppText variant="overline" style={{ color: ink }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  words: { flex: 1 },
  action: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
});
