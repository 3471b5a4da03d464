import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { CreateRecoveryKeyScreen } from "../features/security/CreateRecoveryKeyScreen";
import { DeviceScreen } from "../features/security/DeviceScreen";
import { DevicesScreen } from "../features/security/DevicesScreen";
import { EnterRecoveryKeyScreen } from "../features/security/EnterRecoveryKeyScreen";
import { KeyBackupScreen } from "../features/security/KeyBackupScreen";
import { useVerificationPrompt } from "../features/security/useVerificationPrompt";
import { VerificationSheet } from "../features/security/VerificationSheet";
import { VerifyDeviceScreen } from "../features/security/VerifyDeviceScreen";
import { ThreadScreen } from "../features/thread/ThreadScreen";
import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const animation = useReducedMotion() ? "fade" : "slide_from_right";
  const initialRouteName = useVerificationPrompt().isPending
    ? "VerifyDevice"
    : "Tabs";
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="VerifyDevice" component={VerifyDeviceScreen} />
        <Stack.Screen
          name="EnterRecoveryKey"
          component={EnterRecoveryKeyScreen}
        />
        <Stack.Screen
          name="CreateRecoveryKey"
          component={CreateRecoveryKeyScreen}
        />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="Device" component={DeviceScreen} />
        <Stack.Screen name="KeyBackup" component={KeyBackupScreen} />
      </Stack.Navigator>
      <VerificationSheet />
    </ThemedNavigationContainer>
  );
}
