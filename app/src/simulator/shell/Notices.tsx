import { SECOND_MS } from '@geofence/contract';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { NoticeCard } from '../../device/browser/NoticeCard';
import type { Notice } from '../../device/types';
import { page, spacing } from '../../theme';
import { t } from '../i18n';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import { usePhoneState } from '../tab/tabPhone';

const HEADS_UP_MS = 6 * SECOND_MS;

interface Props {
  phone: SimulatedPhone;
  onOpened?(): void;
}

/** Every notification that has not been tapped or dismissed. */
export function Shade(props: Props) {
  const { notices } = usePhoneState(props.phone);
  return (
    <ScrollView
      role="region"
      aria-label={t('shade.title')}
      contentContainerStyle={page}
    >
      {notices.map(notice => (
        <PhoneNotice key={notice.id} notice={notice} {...props} />
      ))}
      {notices.length === 0 && (
        <AppText color="secondaryText" centred>
          {t('shade.none')}
        </AppText>
      )}
    </ScrollView>
  );
}

/** A notification that has just arrived, over the app for a few seconds. */
export function HeadsUp({ phone, hidden }: Props & { hidden: boolean }) {
  const [newest] = usePhoneState(phone).notices;
  const [seen, setSeen] = useState(phone.state.notices);
  useEffect(() => {
    const timer = setTimeout(
      () => setSeen(phone.state.notices),
      hidden ? 0 : HEADS_UP_MS,
    );
    return () => clearTimeout(timer);
  }, [phone, newest, hidden]);
  const markSeen = () => setSeen(phone.state.notices);
  return (
    <View role="log" style={styles.headsUp}>
      {newest && !hidden && !seen.includes(newest) && (
        <PhoneNotice phone={phone} notice={newest} onOpened={markSeen} />
      )}
    </View>
  );
}

function PhoneNotice({ phone, notice, onOpened }: Props & { notice: Notice }) {
  const others = () => phone.state.notices.filter(other => other !== notice);
  return (
    <NoticeCard
      notice={notice}
      onOpen={() => {
        phone.tap(notice.id);
        onOpened?.();
      }}
      onDismiss={() => phone.update({ notices: others() })}
    />
  );
}

const styles = StyleSheet.create({
  headsUp: {
    position: 'absolute',
    top: spacing.xs,
    alignSelf: 'center',
    width: '95%',
    maxWidth: 400,
  },
});
