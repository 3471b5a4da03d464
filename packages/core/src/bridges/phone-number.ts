import {
  isPossiblePhoneNumber,
  parsePhoneNumberFromString
} from "libphonenumber-js/min";
import {
  readString,
  readStringList,
  type JsonObject,
  type StateEvent
} from "../matrix";
import type { Portal } from "./portal";

/** Each matches a mobile number with a digit that some networks include and others omit. */
const VARIANT_PATTERNS = [
  // Mexico: the former mobile prefix 1.
  /^(\+52)1(\d{10})$/,
  // Argentina: the mobile prefix 9.
  /^(\+54)9(\d{10})$/,
  // Brazil: the ninth digit, which follows the area code.
  /^(\+55\d{2})9([6-9]\d{7})$/
];

/** Equal for the national variants of one E.164 number. Not necessarily dialable. */
export function removeVariantDigit(phone: string): string {
  const pattern = VARIANT_PATTERNS.find(candidate => candidate.test(phone));
  return pattern ? phone.replace(pattern, "$1$2") : phone;
}

/** The E.164 form of an international number. Null for a national number, short code or name. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    extract: false
  });
  if (!phoneNumber || phoneNumber.ext) return null;
  // WhatsApp still uses the Mexican prefix that the numbering plan has dropped.
  const baseNumber = removeVariantDigit(phoneNumber.number);
  const isPossible =
    baseNumber === phoneNumber.number
      ? phoneNumber.isPossible()
      : isPossiblePhoneNumber(baseNumber);
  return isPossible ? phoneNumber.number : null;
}

/** The digits of `readPortalPhoneNumber`, without the cost of validating them. */
export function readPortalPhoneDigits(
  portal: Portal,
  topicEvent: StateEvent | undefined
): string | undefined {
  if (portal.network === "whatsapp")
    return /^(\d+)@s\.whatsapp\.net$/.exec(portal.channelId)?.[1];
  if (portal.network !== "signal" || topicEvent?.sender !== portal.botUserId)
    return undefined;
  return /^Signal private chat with \+(\d+)$/.exec(
    readString(topicEvent.content, "topic") ?? ""
  )?.[1];
}

/** The peer's number from the parts of a direct chat's state that only the bridge controls. */
export function readPortalPhoneNumber(
  portal: Portal,
  topicEvent: StateEvent | undefined
): string | null {
  const digits = readPortalPhoneDigits(portal, topicEvent);
  return digits ? normalizePhoneNumber(`+${digits}`) : null;
}

/** The number among the `identifiers` that a bridge reports for a remote user. */
export function findPhoneIdentifier(
  identifiers: readonly string[]
): string | null {
  const identifier = identifiers.find(candidate =>
    candidate.startsWith("tel:")
  );
  return identifier
    ? normalizePhoneNumber(identifier.slice("tel:".length))
    : null;
}

/** Only for the profile of a trusted bridge's ghost: any user can write this field to their own. */
export function readProfilePhoneNumber(profile: JsonObject): string | null {
  return findPhoneIdentifier(
    readStringList(profile, "com.beeper.bridge.identifiers")
  );
}
