import type { EventType } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../layout/Row';

const LOOKS = {
  enter: { tone: 'success', icon: 'login' },
  exit: { tone: 'info', icon: 'logout' },
} as const;

interface Props {
  type: EventType;
  time: string;
  title: string;
  detail?: string;
  delayed?: boolean;
  initial?: boolean;
  onPress?(): void;
  testID: string;
}

/** One entry or exit, as a row of history or as an alert. */
export function CrossingCard(props: Props) {
  const { t } = useTranslation();
  const { type, title, detail, time, onPress, testID } = props;
  return (
    <Card
      stripe={LOOKS[type].tone}
      onPress={onPress}
      testID={testID}
      style={styles.card}
    >
      <View style={styles.line}>
        <AppText variant="card">{title}</AppText>
        <AppText variant="label" color="secondaryText" style={styles.time}>
          {time}
        </AppText>
      </View>
      <Row spread>
        {detail ? (
          <AppText variant="secondary" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
        <Row style={styles.marks}>
          {props.initial && (
            <Badge tone="neutral" label={t('common.event.initial')} />
          )}
          {props.delayed && (
            <Badge
              tone="warning"
              icon="clock-alert-outline"
              label={t('common.event.delayed')}
            />
          )}
          <Badge {...LOOKS[type]} label={t(`common.event.${type}`)} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  time: { flexShrink: 0, maxWidth: '45%', fontVariant: ['tabular-nums'] },
  marks: { flexShrink: 1 },
});
