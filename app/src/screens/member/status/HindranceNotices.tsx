import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/common/Banner';
import { useRuntime } from '../../../hooks/useRuntime';
import { useAppSelector } from '../../../store/hooks';
import type { MemberRoutes } from '../routes';
import { hindrancesOf } from './hindrances';

export function HindranceNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<MemberRoutes>>();
  const { permissions } = useRuntime().device;
  const access = useAppSelector(state => state.phone.access);
  const status = useAppSelector(state => state.monitoring.status);
  if (!access) {
    return null;
  }
  const actions = {
    ask: {
      label: t('member.hindrance.review'),
      onPress: () => navigation.navigate('PermissionReview'),
    },
    settings: {
      label: t('common.openSettings'),
      onPress: () => permissions.openSettings('app'),
    },
    battery: {
      label: t('member.hindrance.exempt'),
      onPress: () => permissions.openSettings('battery'),
    },
  };
  return hindrancesOf(access, status).map(({ cause, tone, remedy }) => (
    <Banner
      key={cause}
      tone={tone}
      title={t(`member.hindrance.${cause}.title`)}
      message={t(`member.hindrance.${cause}.message`)}
      action={remedy ? actions[remedy] : undefined}
    />
  ));
}
