import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/useRuntime';
import { createTabs } from '../../navigation/createTabs';
import { useAppSelector } from '../../store/hooks';
import { BrowserStatusScreen } from './BrowserStatusScreen';
import { OwnHistoryScreen } from './OwnHistoryScreen';
import type { MemberRoutes } from './routes';
import { PermissionSetupScreen } from './setup/PermissionSetupScreen';
import { MemberStatusScreen } from './status/MemberStatusScreen';

const Stack = createNativeStackNavigator<MemberRoutes>();
const Tabs = createTabs<{ MemberStatus: undefined; OwnHistory: undefined }>();

function MemberHome() {
  const { t } = useTranslation();
  const { regions } = useRuntime().device;
  return (
    <Tabs.Navigator>
      <Tabs.Screen
        name="MemberStatus"
        component={regions ? MemberStatusScreen : BrowserStatusScreen}
        options={{ title: t('member.status.tab'), icon: 'map-marker-radius' }}
      />
      <Tabs.Screen
        name="OwnHistory"
        component={OwnHistoryScreen}
        options={{ title: t('member.history.tab'), icon: 'history' }}
      />
    </Tabs.Navigator>
  );
}

export function MemberNavigator() {
  const { device, finishSetup } = useRuntime();
  const setupDone = useAppSelector(state => state.session.setupDone);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {device.regions && !setupDone ? (
        <Stack.Screen name="PermissionSetup">
          {() => <PermissionSetupScreen onDone={finishSetup} />}
        </Stack.Screen>
      ) : (
        <>
          <Stack.Screen name="MemberHome" component={MemberHome} />
          <Stack.Screen name="PermissionReview">
            {({ navigation }) => (
              <PermissionSetupScreen
                onBack={navigation.goBack}
                onDone={navigation.goBack}
              />
            )}
          </Stack.Screen>
        </>
      )}
    </Stack.Navigator>
  );
}
