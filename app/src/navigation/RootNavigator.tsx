import type { Role } from '@geofence/contract';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, Suspense, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../components/states/Loading';
import { StateMessage } from '../components/states/StateMessage';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useAppSelector } from '../store/hooks';
import { useColors, useScheme } from '../theme';

const Stack = createNativeStackNavigator<{ SignIn: undefined }>();

// A browser fetches only the screens of the role that signs in.
const onDemand = (load: () => Promise<ComponentType>) =>
  lazy(async () => ({ default: await load().catch(() => NotFetched) }));

const NAVIGATORS: Record<Role, ComponentType> = {
  member: onDemand(
    async () =>
      (await import('../screens/member/MemberNavigator')).MemberNavigator,
  ),
  admin: onDemand(
    async () => (await import('./AdminNavigator')).AdminNavigator,
  ),
  operator: onDemand(
    async () => (await import('./OperatorNavigator')).OperatorNavigator,
  ),
};

export function RootNavigator() {
  const { t } = useTranslation();
  const { background, card, border, text, primary } = useColors();
  const dark = useScheme() === 'dark';
  const role = useAppSelector(state => state.session.user?.role);
  const Navigator = role ? NAVIGATORS[role] : SignInNavigator;
  const colors = {
    ...DefaultTheme.colors,
    background,
    card,
    border,
    text,
    primary,
  };
  return (
    <Suspense fallback={<Loading />}>
      <NavigationContainer
        key={role}
        theme={{ ...DefaultTheme, dark, colors }}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Navigator />
      </NavigationContainer>
    </Suspense>
  );
}

function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

function NotFetched() {
  const { t } = useTranslation();
  return (
    <StateMessage
      tone="warning"
      icon="cloud-off-outline"
      title={t('common.failure.notLoaded')}
      message={t('common.startUp.notFetched')}
    />
  );
}
