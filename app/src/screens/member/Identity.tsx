import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { useAppSelector } from '../../store/hooks';
import { spacing, themedStyles } from '../../theme';

const AVATAR_SIZE = 64;

/** The member's initial, name and affiliation, for the navy panel. */
export function Identity({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  const name = useAppSelector(state => state.session.user?.displayName ?? '');
  const affiliation = useAppSelector(state => state.monitoring.affiliation);
  return (
    <View style={styles.identity}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="screen" color="onHero" allowFontScaling={false}>
          {[...name][0]?.toUpperCase()}
        </AppText>
      </View>
      <View>
        <AppText role="heading" variant="screen" color="onHero" centred>
          {name}
        </AppText>
        {affiliation && (
          <AppText color="onHeroSecondary" centred>
            {affiliation.name}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  identity: { maxWidth: '100%', gap: spacing.sm },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.onHero,
    backgroundColor: colors.heroRaised,
  },
}));
