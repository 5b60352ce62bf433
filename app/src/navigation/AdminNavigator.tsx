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

const TABS = {
  Home: { label: 'home', icon: 'view-dashboard-outline' },
  History: { label: 'history', icon: 'history' },
  Members: { label: 'members', icon: 'account-multiple-outline' },
  Geofences: { label: 'geofences', icon: 'map-marker-radius-outline' },
  AlertSettings: { label: 'settings', icon: 'bell-cog-outline' },
} as const;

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
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        title: t(`console.tabs.${TABS[route.name].label}`),
        icon: TABS[route.name].icon,
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Members" component={MembersScreen} />
      <Tabs.Screen name="Geofences" component={GeofencesScreen} />
      <Tabs.Screen name="AlertSettings" component={AlertSettingsScreen} />
    </Tabs.Navigator>
  );
}
