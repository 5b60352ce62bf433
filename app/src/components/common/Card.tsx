import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  radii,
  shadows,
  sizes,
  spacing,
  themedStyles,
  tones,
  useColors,
  type Tone,
} from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Colours the left edge. The card's words must say the same. */
  stripe?: Tone;
  /** Makes the whole card a button, named by its text. */
  onPress?(): void;
  /** No padding, for rows that reach the card's edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, stripe, flush, style, ...frame }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const Frame = frame.onPress ? Touchable : View;
  return (
    <Frame {...frame} style={[styles.card, !flush && styles.padded, style]}>
      {stripe && (
        <View
          style={[
            styles.stripe,
            { backgroundColor: colors[tones[stripe].accent] },
          ]}
        />
      )}
      {children}
    </Frame>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.xs },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.stripe,
    left: 0,
  },
}));
