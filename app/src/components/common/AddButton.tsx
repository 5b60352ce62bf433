import { View } from 'react-native';
import { column, shadows, spacing, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 56;

/** The round button that floats over the foot of a list. */
export function AddButton(props: { label: string; onPress(): void }) {
  const styles = useStyles();
  return (
    <View style={styles.anchor}>
      <Touchable
        aria-label={props.label}
        onPress={() => props.onPress()}
        style={styles.button}
      >
        <Icon name="plus" size={28} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // Phones deliver no touches outside a parent's bounds, so the anchor overlaps the list.
  anchor: {
    ...column,
    alignItems: 'flex-end',
    marginTop: -(SIZE + 2 * spacing.lg),
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE / 2,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
