import { View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { spacing, themedStyles } from '../../theme';

const circle = (size: number) =>
  ({
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

/** A pin inside a fence. */
export function Emblem() {
  const styles = useStyles();
  return (
    <View style={styles.fence}>
      <View style={styles.ground}>
        <Icon name="map-marker-check" size={44} color="onHero" />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  fence: {
    ...circle(104),
    marginVertical: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.onHeroSecondary,
  },
  ground: { ...circle(80), backgroundColor: colors.heroRaised },
}));
