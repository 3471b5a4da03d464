import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import {
  readString,
  readStringList,
  type JsonObject,
  type StateEvent
} from "../matrix";
import type { Portal } from "./portal";

/** The E.164 form of an international number. Null for a national number, short code or name. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    extract: false
  });
  return phoneNumber?.isPossible() && !phoneNumber.ext
    ? phoneNumber.number
    : null;
}

/** The peer's number from the parts of a direct chat's state that only the bridge controls. */
export function readPortalPhoneNumber(
  portal: Portal,
  topicEvent: StateEvent | undefined
): string | null {
  let digits: string | undefined;
  if (portal.network === "whatsapp") {
    digits = /^(\d+)@s\.whatsapp\.net$/.exec(portal.channelId)?.[1];
  } else if (
    portal.network === "signal" &&
    topicEvent?.sender === portal.botUserId
  ) {
    digits = /^Signal private chat with \+(\d+)$/.exec(
      readString(topicEvent.content, "topic") ?? ""
    )?.[1];
  }
  return digits ? normalizePhoneNumber(`+${digits}`) : null;
}

/** Only for the profile of a trusted bridge's ghost: any user can write this field to their own. */
export function readProfilePhoneNumber(profile: JsonObject): string | null {
  const identifier = readStringList(
    profile,
    "com.beeper.bridge.identifiers"
  ).find(candidate => candidate.startsWith("tel:"));
  return identifier
    ? normalizePhoneNumber(identifier.slice("tel:".length))
    : null;
}
