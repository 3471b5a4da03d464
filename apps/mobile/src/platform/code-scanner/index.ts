import { Platform } from "react-native";
import { AndroidCodeScanner } from "./AndroidCodeScanner";
import { IosCodeScanner } from "./IosCodeScanner";

export const CodeScanner =
  Platform.OS === "ios" ? IosCodeScanner : AndroidCodeScanner;
