import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { ThreadScreen } from "../features/thread/ThreadScreen";
import type { RootStackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const animation = useReducedMotion() ? "fade" : "slide_from_right";
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
