import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="secondaryText"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
});
