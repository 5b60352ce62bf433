import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { Touchable } from '../../components/common/Touchable';
import { shadows, spacing } from '../../theme';
import type { Notice } from '../types';

interface Props {
  notice: Notice;
  onOpen(): void;
  onDismiss(): void;
}

export function NoticeCard({ notice, onOpen, onDismiss }: Props) {
  const { t } = useTranslation();
  return (
    <Card flush testID="notice" style={styles.card}>
      <Touchable onPress={onOpen} style={styles.content}>
        <IconTile name="bell-ring" size={36} />
        <View style={styles.words}>
          <AppText variant="label">{notice.title}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {notice.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        color="secondaryText"
        label={t('member.notice.dismiss')}
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', boxShadow: shadows.floating },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  words: { flex: 1 },
});
