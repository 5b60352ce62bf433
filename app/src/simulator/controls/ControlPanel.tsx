import { MINUTE_MS } from '@geofence/contract';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { Group } from '../../components/layout/Group';
import { ListRow } from '../../components/layout/ListRow';
import { Icon } from '../../components/common/Icon';
import { page, spacing } from '../../theme';
import { t } from '../i18n';
import { usePhoneState, type TabPhone } from '../tab/tabPhone';
import { PhoneSettings } from './PhoneSettings';
import { PositionControls } from './PositionControls';
import { Toggle } from './Toggle';

interface Props {
  tab: TabPhone;
  /** Grows each time that the app opens the phone's settings. */
  settingsRequests: number;
}

export function ControlPanel({ tab, settingsRequests }: Props) {
  const { phone, sharedClock } = tab;
  const { online } = usePhoneState(phone);
  const [clockError, setClockError] = useState<string>();
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (settingsRequests > 0) {
      scroller.current?.scrollToEnd();
    }
  }, [settingsRequests]);

  const advance = () =>
    sharedClock?.advance(10 * MINUTE_MS).then(
      () => setClockError(undefined),
      () => setClockError(t('controls.advanceFailed')),
    );

  return (
    <ScrollView
      ref={scroller}
      role="region"
      aria-label={t('controls.title')}
      contentContainerStyle={[page, { paddingTop: spacing.xs }]}
    >
      <PositionControls phone={phone} />
      <Group rows title={t('controls.world')}>
        <Toggle
          label={t('controls.network')}
          isOn={online}
          onChange={isOn => phone.setOnline(isOn)}
        />
        {sharedClock && (
          <ListRow
            title={t('controls.advance')}
            error={clockError}
            trailing={<Icon name="clock-fast" color="primary" />}
            onPress={advance}
          />
        )}
        <ListRow
          title={t('controls.restart')}
          trailing={<Icon name="restart" color="primary" />}
          onPress={() => {
            phone.reboot();
            location.reload();
          }}
        />
      </Group>
      <PhoneSettings phone={phone} />
    </ScrollView>
  );
}
