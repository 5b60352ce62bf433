import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  detail?: string;
  error?: string;
  /** At the far end. A row that can be pressed has a chevron there by default. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, detail, error, trailing, ...frame }: Props) {
  const Frame = frame.onPress ? Touchable : View;
  return (
    <Frame {...frame} style={styles.row}>
      <View style={styles.words}>
        <AppText>{title}</AppText>
        {detail ? (
          <AppText variant="secondary" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
        {error ? (
          <AppText role="alert" variant="secondary" color="errorText">
            {error}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (frame.onPress && <Icon name="chevron-right" />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
});
