import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { column, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export interface HeaderProps {
  title: string;
  onBack?(): void;
  /** An icon button at the far end. */
  action?: ReactNode;
}

export function Header({ title, onBack, action }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="section"
        centred
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...column,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  side: { minWidth: sizes.touch },
  title: { flex: 1 },
});
