import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { column, radii, spacing, themedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface Props {
  title: string;
  onClose(): void;
  /** Keeps one height, so that a list does not jump while it is searched. */
  tall?: boolean;
  children: ReactNode;
}

/** A panel over the foot of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      // A tapped alert can bring another screen to the front.
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <SafeAreaView
            edges={['bottom', 'left', 'right']}
            style={[styles.sheet, tall && styles.tall]}
          >
            <View style={styles.header}>
              <AppText role="heading" variant="section">
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            {children}
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    ...column,
    maxWidth: 560,
    maxHeight: '86%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
}));
