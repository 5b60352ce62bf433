import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/layout/ListRow';

interface Props {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export const Toggle = ({ label, isOn, onChange }: Props) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    title={label}
    onPress={() => onChange(!isOn)}
    trailing={
      <Icon
        name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'}
        color={isOn ? 'primary' : 'secondaryText'}
        size={32}
      />
    }
  />
);
