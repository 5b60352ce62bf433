import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

const NARROWEST_FIELD = 120;

/** Two short fields side by side, or one above the other when the text is large. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;
  return (
    <View style={styles.pair}>
      <View style={[styles.half, { flexBasis }]}>{children[0]}</View>
      <View style={[styles.half, { flexBasis }]}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  half: { flexGrow: 1, flexShrink: 1 },
});
