import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { AlertEditorScreen } from '../screens/admin/alerts/AlertEditorScreen';
import { AlertSettingsScreen } from '../screens/admin/alerts/AlertSettingsScreen';
import { useAlertTaps } from '../screens/admin/alerts/useOpenAlert';
import { GeofenceEditorScreen } from '../screens/admin/geofences/GeofenceEditorScreen';
import { GeofencesScreen } from '../screens/admin/geofences/GeofencesScreen';
import { HistoryScreen } from '../screens/admin/history/HistoryScreen';
import { HomeScreen } from '../screens/admin/home/HomeScreen';
import { MemberEditorScreen } from '../screens/admin/members/MemberEditorScreen';
import { MembersScreen } from '../screens/admin/members/MembersScreen';
import { createTabs } from './createTabs';
import type { AdminStack, ConsoleTabs } from './routes';

const Stack = createNativeStackNavigator<AdminStack>();
const Tabs = createTabs<ConsoleTabs>();

export function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Console" component={Console} />
      <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
      <Stack.Screen name="GeofenceEditor" component={GeofenceEditorScreen} />
      <Stack.Screen name="AlertEditor" component={AlertEditorScreen} />
    </Stack.Navigator>
  );
}

function Console() {
  const { t } = useTranslation();
  useAlertTaps();
  return (
    <Tabs.Navigator>
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={{
          title: t('console.tabs.home'),
          icon: 'view-dashboard-outline',
        }}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={{ title: t('console.tabs.history'), icon: 'history' }}
      />
      <Tabs.Screen
        name="Members"
        component={MembersScreen}
        options={{
          title: t('console.tabs.members'),
          icon: 'account-multiple-outline',
        }}
      />
      <Tabs.Screen
        name="Geofences"
        component={GeofencesScreen}
        options={{
          title: t('console.tabs.geofences'),
          icon: 'map-marker-radius-outline',
        }}
      />
      <Tabs.Screen
        name="AlertSettings"
        component={AlertSettingsScreen}
        options={{
          title: t('console.tabs.settings'),
          icon: 'bell-cog-outline',
        }}
      />
    </Tabs.Navigator>
  );
}
