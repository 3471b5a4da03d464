import { parseDigits } from "libphonenumber-js/min";
import { removeInvisibleCharacters } from "../runtime";

export type LoginFieldType =
  | "phone"
  | "email"
  | "url"
  | "username"
  | "code"
  | "password"
  | "cookies"
  | "text";

/** A value that the bot asks for. */
export interface LoginField {
  type: LoginFieldType;
  /** In the bot's words, such as "Phone number". */
  name: string;
  description: string | null;
  options: string[];
  isOptional: boolean;
  /** The site whose cookies the bot needs. */
  loginUrl: string | null;
}

/** The input that leaves an optional field empty. */
export const SKIP_INPUT = "skip";

/** The bot does not state a field's type, so its name decides. The first match wins. */
const FIELD_TYPE_PATTERNS: [LoginFieldType, RegExp][] = [
  ["password", /pass(word|phrase)|token|secret|\bkey\b/i],
  ["code", /code|\bpin\b/i],
  ["email", /e-?mail/i],
  ["phone", /phone/i],
  ["url", /\burl\b/i],
  ["username", /user ?name/i]
];

const PUBLIC_FIELD_TYPES: LoginFieldType[] = [
  "phone",
  "email",
  "url",
  "username"
];

const PROMPT_PATTERN = /^Please enter your (.+)$/;
const LEGACY_PROMPT_PATTERN =
  /Please send (?:your|the) (phone number|code|password)\b/;
const COOKIE_PROMPT_PATTERN = /^Login URL: <?(https?:\/\/[^\s>]+)/;
const OPTIONS_PREFIX = "Options: ";
const SKIP_HINT = "Enter `skip` to skip this field";

/** Null unless `body` asks for a value. */
export function parseLoginField(body: string): LoginField | null {
  const [prompt = "", ...lines] = body.split("\n");
  const loginUrl = COOKIE_PROMPT_PATTERN.exec(prompt)?.[1] ?? null;
  const name = loginUrl
    ? "Cookies"
    : (PROMPT_PATTERN.exec(prompt) ?? LEGACY_PROMPT_PATTERN.exec(prompt))?.[1];
  if (!name) return null;

  const optionsLine = lines.find(line => line.startsWith(OPTIONS_PREFIX));
  const [namedType = "text"] =
    FIELD_TYPE_PATTERNS.find(([, pattern]) => pattern.test(name)) ?? [];
  return {
    type: loginUrl ? "cookies" : namedType,
    name,
    description:
      lines
        .filter(line => line !== optionsLine && line !== SKIP_HINT)
        .join("\n")
        .trim() || null,
    options:
      optionsLine?.split("`").filter((_, index) => index % 2 === 1) ?? [],
    isOptional: lines.includes(SKIP_HINT),
    loginUrl
  };
}

/** Anything that is not known to be public counts as a secret. */
export function isSecretField(type: LoginFieldType): boolean {
  return !PUBLIC_FIELD_TYPES.includes(type);
}

/** Arabic, Persian and Japanese keyboards have digits of their own. */
function convertToAsciiDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, digit => parseDigits(digit) || digit);
}

/** Converts what people type or paste to the form that bridges accept. */
export function normalizeLoginInput(
  type: LoginFieldType,
  text: string
): string {
  if (type === "password") return text;
  const visibleText = removeInvisibleCharacters(text).trim();
  switch (type) {
    case "phone":
      return convertToAsciiDigits(visibleText)
        .replace("(0)", "")
        .replace(/[\s()./\p{Pd}]/gu, "")
        .replace(/^00/, "+");
    case "code":
      return convertToAsciiDigits(visibleText).replace(/\s/g, "");
    default:
      return visibleText;
  }
}
