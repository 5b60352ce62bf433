import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { spacing, themedStyles } from '../../../theme';

export function StepProgress({ step, total }: { step: number; total: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.bar, index < step && styles.reached]}
        />
      ))}
      <AppText aria-live="polite" variant="overline" color="secondaryText">
        {t('member.setup.progress', { step, total })}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));
