import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Figures } from '../../../components/common/Figures';
import { useDates } from '../../../hooks/useDates';
import { sideOf } from '../../../monitoring/tracks';
import { useAppSelector } from '../../../store/hooks';
import { selectQueuedCount } from '../../../store/selectors';
import { spacing } from '../../../theme';
import { Identity } from '../Identity';

const LOOKS = {
  full: { tone: 'success', icon: 'shield-check' },
  limited: { tone: 'warning', icon: 'shield-alert' },
  none: { tone: 'error', icon: 'shield-off' },
} as const;

export function StatusHero() {
  const { t } = useTranslation();
  const { when } = useDates();
  const { status, tracks, lastSyncAt } = useAppSelector(
    ({ monitoring }) => monitoring,
  );
  const queued = useAppSelector(selectQueuedCount);
  const inside = Object.values(tracks).filter(
    track => sideOf(track) === 'inside',
  );
  const state = t(`member.status.state.${status}`);
  return (
    <>
      <Identity>
        <View
          accessible
          role="status"
          aria-label={t('member.status.monitoring', { state })}
          style={styles.state}
        >
          <Badge {...LOOKS[status]} label={state} />
        </View>
      </Identity>
      <Figures
        onHero
        items={[
          { label: t('member.status.inside'), value: inside.length },
          { label: t('member.status.queued'), value: queued },
          {
            label: t('member.status.lastSync'),
            value: lastSyncAt ? when(lastSyncAt) : t('member.status.never'),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', marginBottom: spacing.sm },
});
