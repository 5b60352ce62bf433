import type { UserDetail } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Row } from '../../../components/layout/Row';
import { useDates } from '../../../hooks/useDates';
import { MARK_TONES, memberMarks } from './memberMarks';

export function MemberCard(props: { user: UserDetail; onPress?(): void }) {
  const { t } = useTranslation();
  const { ago, when } = useDates();
  const { user, onPress } = props;
  const marks = memberMarks(user);
  return (
    <Card
      testID="member-row"
      stripe={marks[0] ? MARK_TONES[marks[0]] : 'neutral'}
      onPress={onPress}
    >
      <Row spread>
        <AppText variant="card">{user.displayName}</AppText>
        <Row>
          {marks.map(mark => (
            <Badge
              key={mark}
              tone={MARK_TONES[mark]}
              label={t(`console.members.badge.${mark}`)}
            />
          ))}
        </Row>
      </Row>
      {user.inside.map(({ geofenceId, geofenceName, since }) => (
        <AppText key={geofenceId} variant="secondary">
          {t('console.members.inside', {
            place: geofenceName,
            time: when(since),
          })}
        </AppText>
      ))}
      <Row spread>
        <AppText variant="secondary" color="secondaryText">
          {user.phone}
        </AppText>
        {user.lastSeenAt ? (
          <AppText variant="caption" color="secondaryText">
            {t('console.members.lastHeard', { ago: ago(user.lastSeenAt) })}
          </AppText>
        ) : null}
      </Row>
    </Card>
  );
}
