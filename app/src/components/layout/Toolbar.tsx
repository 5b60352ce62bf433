import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { column, spacing } from '../../theme';
import { Row } from './Row';

/** The chips and search box under a screen's title. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <Row style={styles.toolbar}>{children}</Row>;
}

const styles = StyleSheet.create({
  toolbar: {
    ...column,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
