import fc from "fast-check";
import { createFakeEmbedder } from "../../../../test/fakes/fake-embedder";
import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import {
  formatEventId,
  formatRoomId,
  indexStore,
  syncTexts
} from "../../../../test/search/indexed-account";
import {
  createSyntheticAccount,
  type SyntheticAccount
} from "../../../../test/support/synthetic-account";
import type { JsonObject } from "../matrix";
import { createLogger, systemClock } from "../runtime";
import { selectValues } from "../storage";
import { createSearchService } from "./search-service";
import type { Embedder, SearchFilter, SearchPage } from "./types";

let account: SyntheticAccount;
let embedder: Embedder;

beforeEach(async () => {
  account = await createSyntheticAccount(openNodeDatabase(":memory:"));
  embedder = createFakeEmbedder();
});
afterEach(() => account.store.close());

function searchPage(text: string, filter?: Partial<SearchFilter>, offset = 0) {
  const logger = createLogger(() => {}, systemClock);
  return createSearchService({ ...account, embedder, logger }).searchMessages(
    { text, network: null, threadId: null, ...filter },
    offset
  );
}

/** The results' snippets, with each match in brackets. */
async function findSnippets(text: string, filter?: Partial<SearchFilter>) {
  const { results } = await searchPage(text, filter);
  return results.map(({ snippet }) =>
    snippet.map(part => (part.isMatch ? `[${part.text}]` : part.text)).join("")
  );
}

async function indexTexts(texts: string[], roomCount = 1) {
  await syncTexts(account, texts, roomCount);
  await indexStore(account.store, embedder);
}

function syncEvent(eventId: string, type: string, content: JsonObject) {
  const event = {
    type,
    content,
    event_id: eventId,
    sender: "@signal_0:example.org",
    origin_server_ts: Date.UTC(2025, 0, 1)
  };
  return account.syncRooms({
    [formatRoomId(0)]: { timeline: { events: [event] } }
  });
}

function syncEdit(eventId: string, body: string) {
  return syncEvent("$edit", "m.room.message", {
    "m.relates_to": { rel_type: "m.replace", event_id: eventId },
    "m.new_content": { msgtype: "m.text", body }
  });
}

async function syncAttachment(content: JsonObject) {
  await indexTexts(["Hello"]);
  await syncEvent("$attachment", "m.room.message", {
    url: "mxc://example.org/1",
    ...content
  });
}

describe("keywords", () => {
  test.each([
    ["umbr", "a blue umbrella", "a blue [umbrella]"],
    ["  UMBRELLA   Blue ", "a blue umbrella", "a [blue] [umbrella]"],
    ["cafe", "Im Café?", "Im [Café]?"],
    ["café", "cafe\u0301 or cafe", "[café] or [cafe]"],
    ["strasse", "Lange Straße 4", "Lange [Straße] 4"],
    ["ПРИВЕТ", "привет всем", "[привет] всем"],
    ["don’t", "I don't know", "I [don't] know"],
    ["hotel", "à l'hôtel", "à [l'hôtel]"],
    ["mats", "a yoga mat", "a yoga [mat]"],
    ["４８２１", "gate 4821", "gate [4821]"],
    ["会議", "明日の会議は三時です", "明日の[会議]は三時です"],
    ["iphone", "新しいiPhoneです", "新しい[iPhone]です"],
    ["회의", "내일회의는 세시", "내일[회의]는 세시"],
    ["ข้าว", "กินข้าวกัน", "กิน[ข้าว]กัน"],
    ["👍", "fine 👍🏽", "fine [👍🏽]"],
    ['"this" OR (that*', "this or that", "[this] [or] [that]"],
    ["ana@example.org", "to ana@example.org", "to [ana]@[example].[org]"]
  ])("%j finds %j", async (query, text, expectedSnippet) => {
    await syncTexts(account, [text, "unrelated"], 1);

    expect(await findSnippets(query)).toEqual([expectedSnippet]);
  });

  test("the characters of a CJK word must be adjacent", async () => {
    await indexTexts(["議長の会"]);

    expect(await findSnippets("会議")).toEqual([]);
  });

  test("a message is found by its own text, whatever syntax that contains", async () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        ..."\"'*^-+:(){}%_\\;",
        " AND ",
        " NOT ",
        "NEAR(",
        "tokens:"
      ),
      fc.string({ unit: "grapheme", maxLength: 2 })
    );
    const texts = fc
      .sample(fc.string({ unit: fragment }), { seed: 1, numRuns: 100 })
      .map((text, index) => `id${index}x ${text}`);
    await indexTexts(texts);

    for (const text of texts)
      expect((await searchPage(text)).results[0]?.message.body).toBe(text);
  });

  test("whole words precede prefixes, each newest first", async () => {
    await indexTexts(["cat one", "cat two", "catalog"]);

    expect(await findSnippets("cat")).toEqual([
      "[cat] two",
      "[cat] one",
      "[catalog]"
    ]);
  });

  test("a short word alone is no partial match", async () => {
    await indexTexts(["the house", "an umbrella"]);

    expect(await findSnippets("the umbrella")).toEqual(["an [umbrella]"]);
  });

  test("the snippet of a long message starts near the match", async () => {
    await indexTexts([`${"word ".repeat(100)}umbrella`]);

    expect(await findSnippets("umbrella")).toEqual([
      "… word word word word [umbrella]"
    ]);
  });

  test.each([
    [
      "sunset",
      { msgtype: "m.image", body: "Sunset", filename: "a.jpg" },
      "[Sunset] · a.jpg"
    ],
    ["beach", { msgtype: "m.image", body: "beach.jpg" }, "[beach].jpg"],
    [
      "lease",
      { msgtype: "m.file", body: "2026_lease.pdf" },
      "2026_[lease].pdf"
    ],
    [
      "lease",
      { msgtype: "m.file", body: "Signed", filename: "lease.pdf" },
      "Signed · [lease].pdf"
    ]
  ])("%j finds the attachment %j", async (query, content, expectedSnippet) => {
    await syncAttachment(content);

    expect(await findSnippets(query)).toEqual([expectedSnippet]);
  });
});

describe("ranking", () => {
  test("all terms come first, then meaning, then some of the terms", async () => {
    await indexTexts(["dinner plans", "let's eat", "floor plans", "a dog"]);

    expect(await findSnippets("dinner plans")).toEqual([
      "[dinner] [plans]",
      "let's eat",
      "floor [plans]"
    ]);
  });

  test("a recurring text is found by meaning once, at its latest message", async () => {
    await indexTexts(["pizza", "pizza", "pizza"]);

    expect((await searchPage("dinner")).results).toMatchObject([
      { message: { eventId: formatEventId(2) } }
    ]);
  });

  test("the pages hold every match once", async () => {
    const texts = Array.from({ length: 130 }, (_, index) => `pizza ${index}`);
    await indexTexts(texts);

    const bodies: string[] = [];
    for (let offset: number | null = 0; offset !== null;) {
      const page: SearchPage = await searchPage("pizza", {}, offset);
      bodies.push(...page.results.map(result => result.message.body));
      offset = page.nextOffset;
    }

    expect(bodies.sort()).toEqual(texts.sort());
  });

  test.each([{ network: "telegram" as const }, { threadId: formatRoomId(1) }])(
    "the filter %j applies to keywords and to meaning",
    async filter => {
      await indexTexts(["dinner a", "dinner b", "pizza a", "pizza b"], 2);

      expect(await findSnippets("dinner", filter)).toEqual([
        "[dinner] b",
        "pizza b"
      ]);
    }
  );

  test("a failing embedder leaves the keyword matches", async () => {
    await indexTexts(["dinner", "pizza"]);
    embedder.embedText = () => Promise.reject(new Error("out of memory"));

    expect(await searchPage("dinner")).toMatchObject({
      hasEmbedderFailed: true,
      results: [{ message: { body: "dinner" } }]
    });
  });
});

describe("a changed message", () => {
  test("is found by its new words and meaning only", async () => {
    await indexTexts(["pizza"]);

    await syncEdit(formatEventId(0), "puppy");
    await indexStore(account.store, embedder);

    expect(await findSnippets("pizza")).toEqual([]);
    expect(await findSnippets("dog")).toEqual(["puppy"]);
  });

  test("does not keep a vector that was computed during the edit", async () => {
    await syncTexts(account, ["pizza"], 1);

    await indexStore(account.store, {
      ...embedder,
      async embedText(text) {
        await syncEdit(formatEventId(0), "puppy");
        await searchPage("puppy");
        return embedder.embedText(text);
      }
    });

    expect(await findSnippets("dinner")).toEqual([]);
  });

  test("is not found after its room is left", async () => {
    await indexTexts(["pizza"]);

    await account.store.write(transaction =>
      transaction.execute("DELETE FROM rooms")
    );
    await indexTexts(["unrelated"]);

    expect(await findSnippets("pizza")).toEqual([]);
  });
});

describe("a transcript", () => {
  beforeEach(async () => {
    await syncAttachment({
      msgtype: "m.audio",
      body: "Voice message",
      "org.matrix.msc3245.voice": {}
    });
    await indexStore(account.store, embedder);
    await account.store.write(async transaction => {
      await transaction.execute(
        "INSERT OR IGNORE INTO transcripts (eventId) VALUES ('$attachment')"
      );
      await transaction.execute(
        "UPDATE transcripts SET text = 'the gate code'"
      );
    });
    await indexStore(account.store, embedder);
  });

  test.each([
    ["gate", "the [gate] code"],
    ["password", "the gate code"]
  ])("is found by %j", async (query, expectedSnippet) => {
    expect(await findSnippets(query)).toEqual([expectedSnippet]);
  });

  test.each([
    "transcripts",
    "embeddings",
    "embedding_signs",
    "search_tokens('gate')",
    "search_tokens_data WHERE instr(block, CAST('gate' AS BLOB))"
  ])("leaves no row in %s after a redaction", async source => {
    const readRows = () =>
      account.store.read(reader =>
        selectValues(reader, `SELECT 1 FROM ${source}`)
      );
    expect(await readRows()).toEqual([1]);

    await syncEvent("$redaction", "m.room.redaction", {
      redacts: "$attachment"
    });

    expect(await readRows()).toEqual([]);
  });
});
