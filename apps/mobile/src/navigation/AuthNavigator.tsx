import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ServerSetupScreen } from "../features/auth/ServerSetupScreen";
import { SignInScreen } from "../features/auth/SignInScreen";
import type { AuthParamList } from "./routes";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: "fade" }}
      >
        <Stack.Screen name="ServerSetup" component={ServerSetupScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
