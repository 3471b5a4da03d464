import { Platform } from "react-native";

declare const process: { env: Record<string, string> };

// Expo expects its own Babel preset to inline this variable.
process.env.EXPO_OS = Platform.OS;
// Keeps React Native's fetch. Expo's needs a ReadableStream that only Expo CLI injects.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
