import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface SharedFile {
  /** A `content://` URI of another app. */
  uri: string;
  name: string | null;
  type: string | null;
  size: number | null;
}

export interface SharedContent {
  text: string;
  files: SharedFile[];
}

export interface Spec extends TurboModule {
  /** The content of the activity's share intent, once. Null for any other intent. */
  takeShare(): Promise<SharedContent | null>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>("NativeIncomingShare");
