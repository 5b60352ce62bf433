import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { radii, spacing, themedStyles } from '../../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  harmless?: boolean;
  busy?: boolean;
  /** Why the last confirmation did not go through. */
  error?: string;
}

/** Asks before something is lost. `Alert.alert` would do nothing in a browser. */
export function ConfirmDialog(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!props.visible) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="section">
            {props.title}
          </AppText>
          <AppText color="secondaryText">{props.message}</AppText>
          {props.error ? <Banner tone="error" message={props.error} /> : null}
          {/* Keyboard focus lands on the first button, so the harmless one comes first. */}
          <View style={styles.buttons}>
            <Button
              variant="plain"
              label={props.cancelLabel ?? t('common.cancel')}
              onPress={props.onCancel}
            />
            <Button
              variant={props.harmless ? 'filled' : 'danger'}
              label={props.confirmLabel}
              busy={props.busy}
              onPress={props.onConfirm}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  buttons: {
    flexDirection: 'column-reverse',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
}));
