import {
  createTimelineService,
  type TimelineCursor
} from "@sheaf/core/messages";
import { openNodeDatabase } from "../../../../../test/fakes/node-databases";
import {
  formatRoomId,
  syncTexts
} from "../../../../../test/search/indexed-account";
import {
  createSyntheticAccount,
  type SyntheticAccount
} from "../../../../../test/support/synthetic-account";
import {
  loadPage,
  needsRefresh,
  type LoadedPage,
  type PageWindow
} from "./timeline-pages";

const PAGE_COUNT = 9;
const MESSAGE_COUNT = 500;

let account: SyntheticAccount;
let pageWindow: PageWindow;

/** Stores the messages "0" to "`messageCount` - 1". */
function storeMessages(messageCount: number) {
  return syncTexts(account, [...Array(messageCount).keys()].map(String), 1);
}

/** Loads each page from the cursor of the previous one, as an infinite query does. */
async function refreshPages(previous: PageWindow): Promise<PageWindow> {
  const timeline = createTimelineService(account.store);
  const source = { timeline, threadId: formatRoomId(0) };
  const pages: LoadedPage[] = [];
  let cursor: TimelineCursor | null = null;
  for (let index = 0; index < PAGE_COUNT; index++) {
    const page = await loadPage(source, previous, { index, cursor });
    pages.push(page);
    cursor = page.nextCursor;
  }
  return { ...previous, pages };
}

function listStaleIndexes({ pages }: PageWindow): number[] {
  return pages.flatMap((page, index) => (page.isStale ? index : []));
}

beforeEach(async () => {
  account = await createSyntheticAccount(openNodeDatabase(":memory:"));
  await storeMessages(MESSAGE_COUNT);
  pageWindow = await refreshPages({
    pages: [],
    visiblePageIndexes: [4],
    roomsKey: "!a"
  });
});

afterEach(() => account.store.close());

test("a refresh skips the pages far from the screen and from both ends", async () => {
  expect(listStaleIndexes(await refreshPages(pageWindow))).toEqual([
    1, 2, 6, 7
  ]);
});

test("a new message does not make a refresh read the skipped pages", async () => {
  await storeMessages(MESSAGE_COUNT + 1);

  expect(listStaleIndexes(await refreshPages(pageWindow))).toEqual([
    1, 2, 6, 7
  ]);
});

test.each([1, 50, 420])(
  "%i new messages leave no gap and push out no loaded message",
  async newCount => {
    await storeMessages(MESSAGE_COUNT + newCount);

    const { pages } = await refreshPages(pageWindow);

    const texts = pages.flatMap(page => page.messages).map(({ body }) => body);
    expect([...new Set(texts)].reverse()).toEqual(
      [...Array(MESSAGE_COUNT + newCount).keys()].slice(50).map(String)
    );
  }
);

test("a refresh skips no page after the thread's rooms have changed", async () => {
  const mergedWindow = { ...pageWindow, roomsKey: "!a,!b" };

  expect(listStaleIndexes(await refreshPages(mergedWindow))).toEqual([]);
});

test.each([
  { change: {}, expected: false },
  { change: { visiblePageIndexes: [3] }, expected: true },
  { change: { roomsKey: "!a,!b" }, expected: true }
])(
  "with skipped pages, needsRefresh is $expected after the change $change",
  async ({ change, expected }) => {
    const staleWindow = await refreshPages(pageWindow);

    expect(needsRefresh({ ...staleWindow, ...change })).toBe(expected);
  }
);
