import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { NoticeCard } from './NoticeCard';
import type { Tray } from './notifications';

export function NoticeTray({ tray }: { tray: Tray }) {
  const notices = useSyncExternalStore(tray.subscribe, tray.read);
  return (
    <View role="log" style={styles.tray}>
      {notices.map(notice => (
        <NoticeCard
          key={notice.id}
          notice={notice}
          onOpen={() => tray.open(notice)}
          onDismiss={() => tray.dismiss(notice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 360,
    maxWidth: '95%',
    gap: spacing.sm,
  },
});
