import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { useAppSelector } from '../../store/hooks';

/** Why the last sign-in ended, unless by choice, and what it left unsent. */
export function SignedOutNotice() {
  const { t } = useTranslation();
  const ended = useAppSelector(state => state.session.ended);
  if (!ended) {
    return null;
  }
  return (
    <>
      {ended.reason !== 'chosen' && (
        <Banner
          tone="warning"
          title={t('member.signedOut.title')}
          message={t(`member.signedOut.${ended.reason}`)}
        />
      )}
      {ended.unsentCount > 0 && (
        <Banner
          tone="info"
          icon="tray-full"
          message={t('member.signedOut.unsent', { count: ended.unsentCount })}
        />
      )}
    </>
  );
}
