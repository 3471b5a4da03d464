import { cardThread } from "./card-thread";
import { directThreads } from "./direct-threads";
import { groupThreads } from "./group-threads";
import { longThread } from "./long-thread";
import { mediaThread } from "./media-thread";
import { mergedThreads } from "./merged-threads";
import { suggestedThreads } from "./suggested-threads";
import type { DemoThread } from "./types";
import { voiceThread } from "./voice-thread";

export const demoThreads: DemoThread[] = [
  ...mergedThreads,
  ...directThreads,
  ...suggestedThreads,
  ...groupThreads,
  mediaThread,
  cardThread,
  voiceThread,
  longThread
];
