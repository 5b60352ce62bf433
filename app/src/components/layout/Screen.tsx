import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { page, spacing, themedStyles, useScheme } from '../../theme';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Stays under the title: filters, or a search box. */
  toolbar?: ReactNode;
  /** Stays above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** False when the children are a list or a map, which scrolls by itself. */
  scroll?: boolean;
}

/** A titled screen that keeps its content clear of the status bar and the keyboard. */
export function Screen({
  children,
  toolbar,
  footer,
  scroll = true,
  ...header
}: Props) {
  const styles = useStyles();
  const barStyle = useScheme() === 'dark' ? 'light-content' : 'dark-content';
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {useIsFocused() && <StatusBar barStyle={barStyle} />}
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.top}>
        <Header {...header} />
        {toolbar}
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.screen}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <View style={styles.bottom}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { ...page, flexGrow: 1 },
  bottom: { borderTopWidth: 1, borderColor: colors.border },
  footer: { ...page, paddingVertical: spacing.md, gap: spacing.sm },
}));
