import { Group } from '../../components/layout/Group';
import type { Access } from '../../device/types';
import { t } from '../i18n';
import { accessAfter } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import { usePhoneState } from '../tab/tabPhone';
import { Toggle } from './Toggle';

const SETTINGS: (keyof Access)[] = [
  'background',
  'precise',
  'anyLocation',
  'locationOn',
  'notifications',
  'batteryRestricted',
];

function changeOf(access: Access, setting: keyof Access, isOn: boolean) {
  const answer = isOn ? 'allow' : 'deny';
  switch (setting) {
    case 'anyLocation':
      return accessAfter(access, 'precise', answer);
    case 'precise':
      return accessAfter(access, setting, isOn ? answer : 'approximate');
    case 'background':
    case 'notifications':
      return accessAfter(access, setting, answer);
    default:
      return { [setting]: isOn };
  }
}

export function PhoneSettings({ phone }: { phone: SimulatedPhone }) {
  const { access } = usePhoneState(phone);
  return (
    <Group rows title={t('controls.settings')}>
      {SETTINGS.map(setting => (
        <Toggle
          key={setting}
          label={t(`controls.${setting}`)}
          isOn={access[setting] === true || access[setting] === 'granted'}
          onChange={isOn => phone.setAccess(changeOf(access, setting, isOn))}
        />
      ))}
    </Group>
  );
}
