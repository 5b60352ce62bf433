import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { SignOutButton } from '../../../components/common/SignOutButton';
import { HeroScreen } from '../../../components/layout/HeroScreen';
import { useRuntime } from '../../../hooks/useRuntime';
import { useAppSelector } from '../../../store/hooks';
import { selectQueuedCount } from '../../../store/selectors';
import { DeliveryNotices } from './DeliveryNotices';
import { FenceStates } from './FenceStates';
import { HindranceNotices } from './HindranceNotices';
import { StatusHero } from './StatusHero';

export function MemberStatusScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const queued = useAppSelector(selectQueuedCount);
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await runtime.refresh();
    setRefreshing(false);
  }

  return (
    <HeroScreen hero={<StatusHero />}>
      <HindranceNotices />
      <DeliveryNotices />
      <FenceStates />
      <Button
        icon="refresh"
        label={t('member.status.refresh')}
        busy={isRefreshing}
        onPress={refresh}
      />
      <SignOutButton
        message={
          queued > 0
            ? t('member.status.signOutUnsent', { count: queued })
            : t('member.status.signOut')
        }
      />
      <AppText variant="caption" color="secondaryText" centred>
        {t('member.status.privacy')}
      </AppText>
    </HeroScreen>
  );
}
