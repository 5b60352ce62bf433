import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AdminInviteScreen } from '../screens/operator/AdminInviteScreen';
import { AffiliationEditorScreen } from '../screens/operator/AffiliationEditorScreen';
import { AffiliationsScreen } from '../screens/operator/AffiliationsScreen';
import type { OperatorStack } from './routes';

const Stack = createNativeStackNavigator<OperatorStack>();

export function OperatorNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Affiliations" component={AffiliationsScreen} />
      <Stack.Screen
        name="AffiliationEditor"
        component={AffiliationEditorScreen}
      />
      <Stack.Screen name="AdminInvite" component={AdminInviteScreen} />
    </Stack.Navigator>
  );
}
