import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../components/states/StateMessage';

export function NoAffiliation() {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="domain-off"
      title={t('console.affiliation.none')}
      message={t('console.affiliation.noneHint')}
    />
  );
}
