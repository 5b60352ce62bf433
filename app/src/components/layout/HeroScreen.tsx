import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { column, page, radii, spacing, themedStyles } from '../../theme';

interface Props {
  /** Centred on the navy panel; its text takes the `onHero` colours. */
  hero: ReactNode;
  children: ReactNode;
  /** For a sheet that holds a form rather than cards: narrower, and in the cards' colour. */
  form?: boolean;
}

/** A navy panel under a sheet with round top corners. Both scroll together. */
export function HeroScreen({ hero, children, form }: Props) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.hero}>{hero}</View>
          <SafeAreaView
            edges={['bottom']}
            style={[styles.sheet, form && styles.formSheet]}
          >
            <View style={form ? styles.form : styles.cards}>{children}</View>
          </SafeAreaView>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  content: { flexGrow: 1 },
  hero: {
    ...column,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  sheet: {
    flexGrow: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  formSheet: { backgroundColor: colors.card },
  cards: page,
  form: { ...column, maxWidth: 480, padding: spacing.xl, gap: spacing.lg },
}));
