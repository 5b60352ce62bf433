import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { column, spacing, themedStyles } from '../theme';

export interface TabOptions {
  title: string;
  icon: IconName;
}

interface Props {
  tabs: (TabOptions & { key: string; active: boolean; onPress(): void })[];
}

export function TabBar({ tabs }: Props) {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ key, title, icon, active, onPress }) => {
          const ink = active ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={title}
              aria-selected={active}
              onPress={onPress}
              style={styles.tab}
            >
              <Icon name={icon} color={ink} />
              <AppText
                variant="caption"
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
              >
                {title}
              </AppText>
              <View style={[styles.underline, active && styles.active]} />
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tabs: { ...column, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
  underline: { width: 36, height: 3, marginTop: 2, borderRadius: 2 },
  active: { backgroundColor: colors.primary },
}));
