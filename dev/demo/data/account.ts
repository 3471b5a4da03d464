import type { Account } from "../../../test/homeserver";
import { ana } from "./people";

export const demoAccount: Account = {
  username: "ana",
  password: "sheaf-demo",
  displayName: ana.name
};

/** Replies on this bridge are blocked. */
export const bridgeOutage = {
  bridge: "sms",
  start: { minutesAgo: 50 },
  error: "phone-unpaired",
  message: "Your phone is no longer paired."
} as const;
