import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loading } from '../components/states/Loading';
import { StateMessage } from '../components/states/StateMessage';
import { useRuntime } from '../hooks/useRuntime';
import { useAppSelector } from '../store/hooks';
import { themedStyles } from '../theme';

/** Shows no screen until storage has been read, since only storage knows who is signed in. */
export function StartUp({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { refresh } = useRuntime();
  const storage = useAppSelector(state => state.phone.storage);
  return (
    <View style={styles.ground}>
      {storage === 'opening' ? (
        <Loading />
      ) : storage === 'unreadable' ? (
        <StateMessage
          tone="error"
          icon="database-alert-outline"
          title={t('common.startUp.failed')}
          message={t('common.startUp.failedHint')}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { flex: 1, backgroundColor: colors.background },
}));
