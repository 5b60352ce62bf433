import { StateMessage } from '../../components/states/StateMessage';
import { t } from '../i18n';

export const OpenElsewhere = () => (
  <StateMessage
    icon="cellphone-link"
    title={t('elsewhere.title')}
    message={t('elsewhere.message')}
    action={{ label: t('elsewhere.action'), onPress: () => location.reload() }}
  />
);
