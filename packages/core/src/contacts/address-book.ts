import type { CountryCode } from "libphonenumber-js/min";
import { splitIntoBatches } from "../runtime";
import {
  insertRows,
  JSON_LIST,
  selectValues,
  type Transaction
} from "../storage";
import { refreshThreads } from "../threads";
import type { ContactDependencies } from "./dependencies";
import { buildSearchText } from "./recipient-search";
import {
  parseTypedPhoneNumber,
  readDefaultCountry
} from "./typed-phone-number";
import type { AddressBookContact } from "./types";

const CONTACTS_PER_BATCH = 100;

type AddressBookRow = Record<
  "phone" | "contactId" | "name" | "searchText",
  string
> & { photoUri: string | null };

function createRows(
  { contactId, name, phoneNumbers, photoUri }: AddressBookContact,
  defaultCountry: CountryCode | undefined
): AddressBookRow[] {
  if (name.trim() === "") return [];
  return phoneNumbers
    .flatMap(text => parseTypedPhoneNumber(text, defaultCountry) ?? [])
    .map(phone => ({
      phone,
      contactId,
      name: name.trim(),
      searchText: buildSearchText(name, phone),
      photoUri
    }));
}

/** The numbers of those `rows` that `otherRows` lacks. */
function listUnmatchedPhones(
  rows: readonly AddressBookRow[],
  otherRows: readonly AddressBookRow[]
): string[] {
  const serializeRow = (row: AddressBookRow) =>
    JSON.stringify([row.phone, row.contactId, row.name, row.photoUri]);
  const serializedRows = new Set(otherRows.map(serializeRow));
  return rows
    .filter(row => !serializedRows.has(serializeRow(row)))
    .map(row => row.phone);
}

async function saveChangedRows(
  transaction: Transaction,
  rows: readonly AddressBookRow[]
) {
  const storedRows = await transaction.selectRows<AddressBookRow>(
    "SELECT * FROM address_book"
  );
  const changedPhones = new Set([
    ...listUnmatchedPhones(rows, storedRows),
    ...listUnmatchedPhones(storedRows, rows)
  ]);
  if (changedPhones.size === 0) return;

  const parameters = [JSON.stringify([...changedPhones])];
  await transaction.execute(
    `DELETE FROM address_book WHERE phone IN ${JSON_LIST}`,
    parameters
  );
  await insertRows(
    transaction,
    "address_book",
    rows.filter(row => changedPhones.has(row.phone))
  );
  const roomIds = await selectValues<string>(
    transaction,
    `SELECT roomId FROM identities WHERE normalizedPhone IN ${JSON_LIST}`,
    parameters
  );
  await refreshThreads(transaction, roomIds);
  transaction.markChanged("contacts");
}

export async function replaceAddressBook(
  { store, clock }: ContactDependencies,
  contacts: readonly AddressBookContact[]
): Promise<void> {
  const defaultCountry = await store.read(readDefaultCountry);
  const rows: AddressBookRow[] = [];
  for (const batch of splitIntoBatches(contacts, CONTACTS_PER_BATCH)) {
    rows.push(...batch.flatMap(contact => createRows(contact, defaultCountry)));
    // Yields to rendering and touch handling.
    await clock.waitFor(0);
  }
  await store.write(transaction => saveChangedRows(transaction, rows));
}
