import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface Props extends ViewProps {
  /** Pushes the first and last child to opposite edges. */
  spread?: boolean;
}

/** Sets its children side by side, and moves on to a new line when they do not fit. */
export function Row({ spread, style, ...view }: Props) {
  return (
    <View {...view} style={[styles.row, spread && styles.spread, style]} />
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  spread: { justifyContent: 'space-between' },
});
