import { SECOND_MS } from '@geofence/contract';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import type { Clock } from '../../device/types';
import { spacing, themedStyles } from '../../theme';
import { t } from '../i18n';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import { usePhoneState } from '../tab/tabPhone';

export type Overlay = 'controls' | 'notices' | null;

interface Props {
  phone: SimulatedPhone;
  overlay: Overlay;
  /** The controls are not on show beside the phone. */
  hasControls: boolean;
  onChange(overlay: Overlay): void;
}

export function SystemBar({ phone, overlay, hasControls, onChange }: Props) {
  const styles = useStyles();
  const { online, notices } = usePhoneState(phone);

  const toggle = (to: Overlay, icon: IconName, text: string, label = text) => (
    <Touchable
      aria-label={label}
      aria-expanded={overlay === to}
      onPress={() => onChange(overlay === to ? null : to)}
      style={styles.item}
    >
      <Icon name={overlay === to ? 'close' : icon} size={18} color="onHero" />
      <AppText variant="label" color="onHero">
        {text}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.bar}>
      <View style={styles.readings}>
        <Time clock={phone.options.clock} />
        <View role="img" aria-label={t(online ? 'bar.online' : 'bar.offline')}>
          <Icon name={online ? 'wifi' : 'airplane'} size={16} color="onHero" />
        </View>
      </View>
      {toggle(
        'notices',
        'bell',
        String(notices.length),
        t('bar.notices', { total: notices.length }),
      )}
      {hasControls && toggle('controls', 'tune-variant', t('bar.controls'))}
    </View>
  );
}

function Time({ clock }: { clock: Clock }) {
  const [now, setNow] = useState(clock.now);
  useEffect(
    () => clock.after(SECOND_MS, () => setNow(clock.now())),
    [clock, now],
  );
  return (
    <AppText role="timer" variant="label" color="onHero">
      {moment(now).format('HH:mm')}
    </AppText>
  );
}

const line = { flexDirection: 'row', alignItems: 'center' } as const;

const useStyles = themedStyles(colors => ({
  bar: {
    ...line,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.hero,
  },
  readings: { ...line, flex: 1, gap: spacing.sm },
  item: { ...line, justifyContent: 'center', gap: spacing.xs },
}));
