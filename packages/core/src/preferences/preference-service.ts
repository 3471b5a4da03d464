import { z } from "zod";
import { createObservable, type Observable } from "../runtime";

/** Synchronous storage for settings that are not secret. */
export interface SettingsStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  deleteAllValues(): void;
}

const SETTING_KEY = "preferences";

/** Each preference with its default, which also replaces a stored value of another type. */
const preferencesSchema = z.object({
  sendsReadReceipts: z.boolean().catch(true),
  sendsTypingIndicators: z.boolean().catch(true),
  pushMode: z.enum(["sync", "unifiedpush"]).catch("sync"),
  /** The UnifiedPush endpoint for which the homeserver may have a pusher. */
  distributorEndpoint: z.string().nullable().catch(null),
  showsNotificationText: z.boolean().catch(true),
  hasSeenNotificationSettings: z.boolean().catch(false),
  aiEnabled: z.boolean().catch(false),
  aiEndpoint: z.string().nullable().catch(null),
  aiModel: z.string().catch(""),
  /** The imported transcription model. Null for the bundled one. */
  speechModel: z
    .object({ id: z.string(), name: z.string() })
    .nullable()
    .catch(null),
  /** The modifier character for emoji that have skin tones. Empty for the yellow default. */
  emojiSkinTone: z.string().catch("")
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** The user's choices for this device. */
export interface PreferenceService extends Observable<Preferences> {
  updatePreferences(changes: Partial<Preferences>): void;
}

export function createPreferenceService(
  settingsStore: SettingsStore
): PreferenceService {
  const { getValue, setValue, subscribe } = createObservable(
    preferencesSchema.parse(
      JSON.parse(settingsStore.getString(SETTING_KEY) ?? "{}")
    )
  );
  return {
    getValue,
    subscribe,
    updatePreferences(changes) {
      const preferences = { ...getValue(), ...changes };
      settingsStore.setString(SETTING_KEY, JSON.stringify(preferences));
      setValue(preferences);
    }
  };
}
