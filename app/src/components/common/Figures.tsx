import { View } from 'react-native';
import { themedStyles, type ColorName } from '../../theme';
import { AppText } from './AppText';

interface Props {
  items: { label: string; value: string | number; color?: ColorName }[];
  /** Smaller and white, for the navy panel. */
  onHero?: boolean;
}

/** Figures side by side over their labels. A screen reader hears each as "label: value". */
export function Figures({ items, onHero }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {items.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[
            styles.figure,
            index > 0 && (onHero ? styles.dividedOnHero : styles.divided),
          ]}
        >
          <AppText
            variant={onHero ? 'section' : 'screen'}
            color={onHero ? 'onHero' : color}
            maxFontSizeMultiplier={1.5}
            centred
          >
            {value}
          </AppText>
          <AppText
            variant="overline"
            color={onHero ? 'onHeroSecondary' : 'secondaryText'}
            maxFontSizeMultiplier={1.25}
            centred
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { alignSelf: 'stretch', flexDirection: 'row' },
  figure: { flex: 1, paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
  dividedOnHero: { borderLeftWidth: 1, borderColor: colors.heroRaised },
}));
