import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radii, shadows, spacing } from '../../theme';
import { Banner } from './Banner';

/** Confirms that something worked. Failures stay on screen instead, beside their cause. */
export function showToast(message: string) {
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && text1 ? (
      <View role="status" style={styles.toast}>
        <Banner tone="success" message={text1} />
      </View>
    ) : null,
};

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.layer}>
      <Toast
        config={config}
        topOffset={top + spacing.sm}
        swipeable={false}
        visibilityTime={3000}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    width: '72%',
    maxWidth: 420,
    borderRadius: radii.control,
    boxShadow: shadows.floating,
  },
});
