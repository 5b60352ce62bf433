import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/layout/Row';
import type { Fence } from '../../../monitoring/tracks';
import { spacing } from '../../../theme';

const LOOKS = {
  inside: { tone: 'success', icon: 'map-marker-check' },
  outside: { tone: 'neutral', icon: 'map-marker-outline' },
  unknown: { tone: 'warning', icon: 'map-marker-question-outline' },
} as const;

interface Props {
  fence: Fence;
  side: keyof typeof LOOKS;
}

export function FenceCard({ fence, side }: Props) {
  const { t } = useTranslation();
  return (
    <Card testID="fence-state" stripe={LOOKS[side].tone} style={styles.card}>
      <Row spread accessible>
        <View style={styles.words}>
          <AppText variant="card">{fence.name}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {t('member.fences.radius', { radiusM: fence.radiusM })}
          </AppText>
        </View>
        <Badge {...LOOKS[side]} label={t(`member.fences.side.${side}`)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
