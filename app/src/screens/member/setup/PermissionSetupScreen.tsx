import { useEffect, useEffectEvent, useState } from 'react';
import { Loading } from '../../../components/states/Loading';
import type { PermissionName } from '../../../device/types';
import { useAppSelector } from '../../../store/hooks';
import { PermissionStep } from './PermissionStep';

// One at a time: Android ignores a background request made together with the first.
const STEPS: PermissionName[] = ['precise', 'background', 'notifications'];

interface Props {
  onDone(): unknown;
  onBack?(): void;
}

/** Shows the first permission not yet held or passed over, so a grant in the settings moves on too. */
export function PermissionSetupScreen({ onDone, onBack }: Props) {
  const access = useAppSelector(state => state.phone.access);
  const [passed, setPassed] = useState<PermissionName[]>([]);
  const name = STEPS.find(
    step => access?.[step] !== 'granted' && !passed.includes(step),
  );

  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (!name) {
      finish();
    }
  }, [name]);

  return name ? (
    <PermissionStep
      key={name}
      name={name}
      step={STEPS.indexOf(name) + 1}
      total={STEPS.length}
      isBlocked={access?.[name] === 'blocked'}
      onPass={() => setPassed([...passed, name])}
      onBack={onBack}
    />
  ) : (
    <Loading />
  );
}
