import type { Subscribable } from "@sheaf/core/runtime";
import { Linking } from "react-native";

/** The URLs with which other apps open this one. */
export interface IncomingUrls extends Subscribable<string> {
  /** The URL that created the current window. Subscribers do not receive it. */
  getInitialUrl(): Promise<string | null>;
}

export const incomingUrls: IncomingUrls = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) =>
      listener(url)
    );
    return () => subscription.remove();
  }
};
