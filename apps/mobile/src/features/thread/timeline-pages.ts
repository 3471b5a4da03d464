import type {
  TimelineCursor,
  TimelinePage,
  TimelineService
} from "@sheaf/core/messages";

/** Bounds the reads that extend one page, because a merge can put any number of messages into it. */
const MAX_EXTENSION_COUNT = 4;

export type PageParameter = { index: number } & (
  { cursor: TimelineCursor | null } | { aroundEventId: string }
);

export interface LoadedPage extends TimelinePage {
  /** Identifies the rooms that the thread had when the page was read. */
  roomsKey: string;
  /** The thread has changed since the page was read. */
  isStale: boolean;
}

export interface PageWindow {
  /** Newest first. Neighbours can overlap. */
  pages: readonly LoadedPage[];
  visiblePageIndexes: readonly number[];
  roomsKey: string;
}

interface PageSource {
  timeline: Pick<TimelineService, "getTimelinePage" | "getTimelinePageAround">;
  threadId: string;
}

/** A refresh reads only the pages at either end, and those on or next to the screen. */
function canSkipPage(
  { pages, visiblePageIndexes, roomsKey }: PageWindow,
  index: number
): boolean {
  return (
    index > 0 &&
    index < pages.length - 1 &&
    pages[index]?.roomsKey === roomsKey &&
    visiblePageIndexes.every(visibleIndex => Math.abs(visibleIndex - index) > 1)
  );
}

/** True once a page that a refresh has skipped can no longer be skipped. */
export function needsRefresh(pageWindow: PageWindow): boolean {
  return pageWindow.pages.some(
    (page, index) => page.isStale && !canSkipPage(pageWindow, index)
  );
}

/** Appends older messages until `page` reaches `endCursor`, where a skipped page begins. */
async function extendPage(
  source: PageSource,
  page: TimelinePage,
  endCursor: TimelineCursor,
  extensionCount = 0
): Promise<TimelinePage> {
  const { nextCursor } = page;
  if (!nextCursor) return page;
  if (nextCursor.id === endCursor.id || nextCursor.ts < endCursor.ts)
    return { ...page, nextCursor: endCursor };
  if (extensionCount === MAX_EXTENSION_COUNT) return page;

  const { timeline, threadId } = source;
  const olderPage = await timeline.getTimelinePage(threadId, nextCursor);
  const extendedPage = {
    ...page,
    messages: [...page.messages, ...olderPage.messages],
    membershipChanges: [
      ...page.membershipChanges,
      ...olderPage.membershipChanges
    ],
    nextCursor: olderPage.nextCursor
  };
  return extendPage(source, extendedPage, endCursor, extensionCount + 1);
}

/** Reads the page at `parameter`, or marks its loaded copy as stale if that is far from the screen. */
export async function loadPage(
  source: PageSource,
  pageWindow: PageWindow,
  parameter: PageParameter
): Promise<LoadedPage> {
  const { timeline, threadId } = source;
  const { pages, roomsKey } = pageWindow;
  const { index } = parameter;
  const loadedPage = pages[index];
  const hasSameStart =
    "cursor" in parameter &&
    parameter.cursor?.id === pages[index - 1]?.nextCursor?.id;
  if (loadedPage && hasSameStart && canSkipPage(pageWindow, index))
    return { ...loadedPage, isStale: true };

  let page = await ("cursor" in parameter
    ? timeline.getTimelinePage(threadId, parameter.cursor)
    : timeline.getTimelinePageAround(threadId, parameter.aroundEventId));
  if (loadedPage?.nextCursor && canSkipPage(pageWindow, index + 1))
    page = await extendPage(source, page, loadedPage.nextCursor);
  return { ...page, roomsKey, isStale: false };
}
