import {
  parsePhoneNumberFromString,
  type CountryCode
} from "libphonenumber-js/min";
import { normalizePhoneNumber } from "../bridges";
import { findMaxBy, groupByKey, removeInvisibleCharacters } from "../runtime";
import { selectValues, type Reader } from "../storage";

const COUNTRY_SAMPLE_SIZE = 50;
const MAX_INPUT_LENGTH = 250;

function findMostFrequentCountry(
  phones: readonly string[]
): CountryCode | undefined {
  const countries = phones.flatMap(
    phone => parsePhoneNumberFromString(phone)?.getPossibleCountries()[0] ?? []
  );
  return findMaxBy(
    groupByKey(countries, country => country).values(),
    group => group.length
  )?.[0];
}

/** The country of national numbers: that of the user's own logins, or else of most recent chats. */
export async function readDefaultCountry(
  reader: Reader
): Promise<CountryCode | undefined> {
  const loginNames = await selectValues<string>(
    reader,
    "SELECT name FROM bridge_logins"
  );
  return (
    findMostFrequentCountry(loginNames) ??
    findMostFrequentCountry(
      await selectValues<string>(
        reader,
        `SELECT normalizedPhone FROM identities JOIN rooms USING (roomId)
         WHERE normalizedPhone IS NOT NULL ORDER BY lastEventTs DESC LIMIT ${COUNTRY_SAMPLE_SIZE}`
      )
    )
  );
}

/** The E.164 form of a number as people type, paste or save it. */
export function parseTypedPhoneNumber(
  text: string,
  defaultCountry: CountryCode | undefined
): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const plainText = removeInvisibleCharacters(text.normalize("NFKC"))
    .trim()
    .replace(/^tel:/i, "")
    .replace(/^\(\+/, "+(");
  // The country's own international prefix comes first: Australia's is 0011.
  const phone = parsePhoneNumberFromString(plainText, {
    defaultCountry,
    extract: false
  });
  if (phone?.isPossible() && !phone.ext) return phone.number;
  return normalizePhoneNumber(plainText.replace(/^00/, "+"));
}
