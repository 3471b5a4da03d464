import { removeBridgeSuffix, removeVariantDigit } from "../bridges";
import { splitIntoWords } from "./name-words";
import { getNationalDigits, getSignificantDigits } from "./phone-forms";

export type MatchKeyKind =
  | "fullName"
  | "shortName"
  | "firstName"
  | "spelling"
  | "number"
  | "nationalNumber"
  | "formerNumber"
  | "numberInName"
  | "addressBook";

/** Identities with an equal `matchKey` are candidates for a suggestion, never for an automatic merge. */
export type MatchKey = { keyKind: MatchKeyKind; matchKey: string };

export interface IdentityFacts {
  names: readonly string[];
  phone: string | null;
  formerPhones: readonly string[];
  addressBookIds: readonly string[];
}

const NUMBER_IN_NAME_PATTERN =
  /(\+|\b00)?(?:[ ().\u2010-\u2015/-]{0,3}\d){7,15}/;

/** Folds Sophia and Sofia, Jon and John, Müller and Mueller, Eric and Erik. */
function simplifySpelling(word: string): string {
  return word
    .replace(/ph/g, "f")
    .replace(/(.)h/g, "$1")
    .replace(/([aou])e/g, "$1")
    .replace(/y/g, "i")
    .replace(/c/g, "k")
    .replace(/([a-z])\1/g, "$1");
}

function createKey(
  keyKind: MatchKeyKind,
  namespace: string,
  ...parts: string[]
): MatchKey {
  return { keyKind, matchKey: `${namespace}:${parts.sort().join(" ")}` };
}

function listNameKeys(name: string): MatchKey[] {
  const words = splitIntoWords(
    removeBridgeSuffix(name).replace(NUMBER_IN_NAME_PATTERN, " ")
  );
  const [firstWord, ...laterWords] = words;
  const lastWord = laterWords.at(-1);
  if (!firstWord) return [];
  if (!lastWord) return [createKey("fullName", "name", firstWord)];

  const [initial = ""] = lastWord;
  const fullNameKey = createKey("fullName", "name", ...words);
  const derivedKeys = [
    createKey("shortName", "name", firstWord, lastWord),
    createKey("shortName", "name", firstWord, initial),
    createKey("firstName", "name", firstWord),
    createKey("spelling", "spelling", ...words.map(simplifySpelling))
  ];
  return [
    fullNameKey,
    ...derivedKeys.filter(key => key.matchKey !== fullNameKey.matchKey)
  ];
}

function createPhoneKey(keyKind: MatchKeyKind, phone: string): MatchKey {
  return createKey(keyKind, "phone", removeVariantDigit(phone));
}

function listNumberInNameKeys(name: string): MatchKey[] {
  const [number, internationalPrefix] = NUMBER_IN_NAME_PATTERN.exec(name) ?? [];
  if (!number) return [];
  const digits = getSignificantDigits(number);
  return [
    createPhoneKey("numberInName", internationalPrefix ? `+${digits}` : digits)
  ];
}

export function listMatchKeys({
  names,
  phone,
  formerPhones,
  addressBookIds
}: IdentityFacts): MatchKey[] {
  // Turns the non-breaking spaces and full-width digits of a formatted number into plain ones.
  const plainNames = names.filter(Boolean).map(name => name.normalize("NFKC"));
  const phoneKeys = phone
    ? [
        createPhoneKey("number", phone),
        createPhoneKey("nationalNumber", getNationalDigits(phone))
      ]
    : [];
  return [
    ...plainNames.flatMap(listNameKeys),
    ...plainNames.flatMap(listNumberInNameKeys),
    ...phoneKeys,
    ...formerPhones.map(formerPhone =>
      createPhoneKey("formerNumber", formerPhone)
    ),
    ...addressBookIds.map(contactId =>
      createKey("addressBook", "contact", contactId)
    )
  ];
}
