import { openNodeDatabase } from "../../../../test/fakes/node-databases";
import {
  formatEventId,
  formatRoomId,
  syncTexts
} from "../../../../test/search/indexed-account";
import { createSyntheticAccount } from "../../../../test/support/synthetic-account";
import { createTimelineService } from "./timeline-service";

test.each([
  { index: 100, newestText: "125", oldestText: "76", hasNewerMessages: true },
  { index: 190, newestText: "199", oldestText: "150", hasNewerMessages: false },
  { index: -1, newestText: "199", oldestText: "150", hasNewerMessages: false }
])(
  "of 200 messages, the page around index $index reaches from $newestText to $oldestText",
  async ({ index, ...expected }) => {
    const account = await createSyntheticAccount(openNodeDatabase(":memory:"));
    await syncTexts(account, [...Array(200).keys()].map(String), 1);

    const { messages, hasNewerMessages } = await createTimelineService(
      account.store
    ).getTimelinePageAround(formatRoomId(0), formatEventId(index));

    expect({
      newestText: messages[0]?.body,
      oldestText: messages.at(-1)?.body,
      hasNewerMessages
    }).toEqual(expected);
    await account.store.close();
  }
);
