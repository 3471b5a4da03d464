import { getServerName, parseUserId } from "../matrix";
import { readOwnUserId, type Reader } from "../storage";
import { listSearchTerms, listSearchTokens } from "../threads";
import { MAX_RESULT_COUNT } from "./chat-search";
import {
  parseTypedPhoneNumber,
  readDefaultCountry
} from "./typed-phone-number";
import type { ChatQuery, PhoneContact, RecipientResults } from "./types";

/** The `searchText` column: each token after a space, so that a term matches only a prefix. */
export function buildSearchText(name: string, phone: string): string {
  return ` ${listSearchTokens([name], phone).join(" ")}`;
}

async function searchPhoneContacts(
  reader: Reader,
  { text, network }: ChatQuery
): Promise<PhoneContact[]> {
  const terms = listSearchTerms(text);
  if (terms.length === 0 && text.trim() !== "") return [];
  return reader.selectRows<PhoneContact>(
    `SELECT phone, min(name) AS name, photoUri FROM (
       SELECT phone, name, searchText, photoUri FROM address_book
       UNION ALL
       SELECT phone, name, searchText, NULL FROM bridge_contacts
       WHERE phone NOT IN (SELECT phone FROM address_book))
     WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(searchText, ' ' || value))
       AND NOT EXISTS (
         SELECT 1 FROM identities CROSS JOIN rooms USING (roomId)
         WHERE normalizedPhone = phone AND network = coalesce(?, network))
     GROUP BY phone ORDER BY searchText LIMIT ${MAX_RESULT_COUNT}`,
    [JSON.stringify(terms), network]
  );
}

export async function searchRecipients(
  reader: Reader,
  query: ChatQuery
): Promise<RecipientResults> {
  const { text } = query;
  const serverName = getServerName(await readOwnUserId(reader));
  return {
    phone: /\d/.test(text.normalize("NFKC"))
      ? parseTypedPhoneNumber(text, await readDefaultCountry(reader))
      : null,
    // Without a sigil or a server, the text is a name to search for.
    userId: /@|%40|:.+\./.test(text) ? parseUserId(text, serverName) : null,
    contacts: await searchPhoneContacts(reader, query)
  };
}
