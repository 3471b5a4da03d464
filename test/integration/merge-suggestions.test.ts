import { readSuggestions } from "@sheaf/core/contacts";
import { openNodeDatabase } from "../fakes/node-databases";
import {
  createSyntheticAccount,
  type SyntheticAccount,
  type SyntheticPortal
} from "../support/synthetic-account";

let account: SyntheticAccount;

beforeEach(async () => {
  account = await createSyntheticAccount(openNodeDatabase(":memory:"));
});
afterEach(() => account.store.close());

/** The rooms are `!0`, `!1` and so on. */
function syncPeople(...people: Partial<SyntheticPortal>[]) {
  return account.syncPortals(
    people.map((person, index) => ({
      roomId: `!${index}`,
      network: "signal",
      remoteId: String(index),
      name: `Name${index}`,
      ...person
    }))
  );
}

async function getReasons() {
  const { suggestions } = await account.store.read(readSuggestions);
  return suggestions.map(suggestion => suggestion.reason);
}

test.each([
  ["Ana K.", "Ana K. (WA)", "sameName"],
  ["Zoë Søndergård", "ZOE  SONDERGARD ☀️", "sameName"],
  ["Keller, Ana", "Ana Keller", "sameName"],
  ["田中由紀", "田中由紀", "sameName"],
  ["Ana K.", "Ana Keller", "similarName"],
  ["Ana Maria Keller", "Ana Keller", "similarName"],
  ["Sophia Müller", "Sofia Mueller", "similarName"],
  ["Ana", "Ana Keller", "similarName"]
])("%s and %s are suggested as %s", async (first, second, expectedReason) => {
  await syncPeople({ name: first }, { name: second });

  expect(await getReasons()).toEqual([expectedReason]);
});

test.each([
  ["Ana Keller", "Ana Klein"],
  ["Ana Keller", "Ben Keller"],
  ["☀️", "❤️"],
  ["+49 155 50000001", "+49 155 50000002"]
])("%s and %s are not suggested", async (first, second) => {
  await syncPeople({ name: first }, { name: second });

  expect(await getReasons()).toEqual([]);
});

test("a first name that fits several people is not suggested", async () => {
  await syncPeople(
    { name: "Ana" },
    { name: "Ana Keller" },
    { name: "Ana Ruiz" }
  );

  expect(await getReasons()).toEqual([]);
});

test.each([
  ["Mexico", "+5215512345678", "+525512345678"],
  ["Argentina", "+5491123456789", "+541123456789"],
  ["Brazil", "+5511987654321", "+551187654321"]
])(
  "two forms of a number in %s are suggested, not merged",
  async (_country, first, second) => {
    await syncPeople({ phone: first }, { phone: second });

    expect(await getReasons()).toEqual(["numberVariant"]);
  }
);

test("equal national digits in two countries are not suggested", async () => {
  await syncPeople({ phone: "+525512345678" }, { phone: "+545512345678" });

  expect(await getReasons()).toEqual([]);
});

test.each([
  "+49 155 5000-0001",
  "Ana (0155 50000001)",
  "0049\u00a0155\u00a050000001"
])("the name %s is suggested for the owner of that number", async name => {
  await syncPeople({ name }, { phone: "+4915550000001" });

  expect(await getReasons()).toEqual(["numberInName"]);
});

test("a changed number turns a merge into a suggestion", async () => {
  await syncPeople({ phone: "+4915550000001" }, { phone: "+4915550000001" });

  await syncPeople({ phone: "+4915550000002" });

  expect(await getReasons()).toEqual(["formerNumber"]);
});

test("a group is not suggested", async () => {
  await syncPeople({ name: "Ana" }, { name: "Ana", isGroup: true });

  expect(await getReasons()).toEqual([]);
});

test("a group cannot be merged manually", async () => {
  await syncPeople({}, { isGroup: true });

  await expect(account.decisions.mergeThreads("!0", "!1")).rejects.toThrow(
    "threadId !1 is not a direct chat"
  );
});

test("a rejected pair is not suggested again after one side merges with a third thread", async () => {
  await syncPeople({ name: "Ana K." }, { name: "Ana K." }, { name: "Ana K." });

  await account.decisions.keepThreadsSeparate("!1", "!2");
  await account.decisions.mergeThreads("!0", "!1");

  expect(await getReasons()).toEqual([]);
});

test.each(["mergeThreads", "keepThreadsSeparate"] as const)(
  "undoing %s restores the suggestion",
  async method => {
    await syncPeople({ name: "Ana K." }, { name: "Ana K." });

    await account.decisions.undoDecision(
      await account.decisions[method]("!0", "!1")
    );

    expect(await getReasons()).toEqual(["sameName"]);
  }
);
