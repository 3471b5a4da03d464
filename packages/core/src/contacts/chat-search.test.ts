import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import {
  createSyntheticAccount,
  type SyntheticAccount
} from "../../../../test/support/synthetic-account";
import { searchChats } from "./chat-search";
import { searchRecipients } from "./recipient-search";
import type { ChatQuery } from "./types";

let account: SyntheticAccount;

beforeAll(async () => {
  account = await createSyntheticAccount(openNodeDatabase(":memory:"));
  await account.syncPortals([
    {
      roomId: "!a",
      network: "signal",
      remoteId: "1",
      name: "Zoë O'Neill",
      phone: "+4915550000001"
    },
    { roomId: "!b", network: "telegram", remoteId: "2", name: "田中由紀" },
    {
      roomId: "!c",
      network: "telegram",
      remoteId: "3",
      name: "Zoo trip 🦒",
      isGroup: true
    }
  ]);
});
afterAll(() => account.store.close());

async function findTitles(query: Partial<ChatQuery>) {
  const threads = await account.store.read(reader =>
    searchChats(reader, { text: "", network: null, ...query })
  );
  return threads.map(thread => thread.title);
}

function findRecipients(text: string) {
  return account.store.read(reader =>
    searchRecipients(reader, { text, network: null })
  );
}

test.each([
  [" ZOE ", "Zoë O'Neill"],
  ["o’nei zo", "Zoë O'Neill"],
  ["+49 155 5", "Zoë O'Neill"],
  ["0155/5000", "Zoë O'Neill"],
  ["由紀", "田中由紀"],
  ["🦒", "Zoo trip 🦒"]
])("%j finds %s", async (text, expectedTitle) => {
  expect(await findTitles({ text })).toEqual([expectedTitle]);
});

test.each(["%", "' OR 1=1 --"])("%j is plain text", async text => {
  expect(await findTitles({ text })).toEqual([]);
});

test("the network narrows the results", async () => {
  expect(await findTitles({ text: "zo", network: "telegram" })).toEqual([
    "Zoo trip 🦒"
  ]);
});

test("the kind narrows the results", async () => {
  expect(await findTitles({ text: "zo", kind: "direct" })).toEqual([
    "Zoë O'Neill"
  ]);
});

test.each([
  "+49 155 5000-0077",
  "0155 50000077",
  "0049 155 50000077",
  "(+49) 155 50000077",
  "+49 (0)155 50000077",
  "tel:+4915550000077",
  "\u202a+49\u00a0155\u00a050000077\u202c"
])("%j is read as a phone number", async text => {
  expect(await findRecipients(text)).toMatchObject({
    phone: "+4915550000077",
    userId: null
  });
});

test.each([
  " @Ben:Example.org ",
  "@ben",
  "ben:example.org",
  "ben@example.org",
  "https://matrix.to/#/%40ben%3Aexample.org"
])("%j is read as a Matrix ID", async text => {
  expect(await findRecipients(text)).toMatchObject({
    phone: null,
    userId: "@ben:example.org"
  });
});

test.each(["ben", "+49", "@"])("%j is no recipient", async text => {
  expect(await findRecipients(text)).toMatchObject({
    phone: null,
    userId: null
  });
});
