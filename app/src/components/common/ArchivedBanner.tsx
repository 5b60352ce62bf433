import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';

export function ArchivedBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="neutral"
      icon="archive-outline"
      title={t('console.affiliation.archived')}
      message={t('console.affiliation.readOnly')}
    />
  );
}
