import { ana, tomas } from "./people";
import type { Conversation, DirectThread } from "./types";

const DAY_COUNT = 90;
const LATEST_PUZZLE_NUMBER = 612;

/** What the day's loser says, and the winner's answer. */
const comments: [loser: string, winner: string][] = [
  ["I had a typo, that doesn't count", "It absolutely counts"],
  ["How. HOW", "Talent, mostly"],
  ["I hadn't had my coffee yet", "Noted for the record ☕"],
  ["5 across is not a real word", "It's a kind of boat. Dad would be ashamed"],
  ["The tram went into a tunnel", "It works offline"],
  ["Fine. Well played", "Screenshotting this"],
  ["I demand a recount", "Recounted. Still me"],
  ["Who knows that many rivers", "People who paid attention in school"],
  ["Someone rang halfway through", "Was it Mum? She rang me too"],
  ["Tomorrow is my day", "You said that yesterday"],
  ["I'm retiring from the sport", "See you at breakfast"],
  ["Stared at the last square for ages", "It was an E. It's always an E"],
  ["OK that one was clever", "Right? Loser buys the pastéis"]
];

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

function createDailyConversation(daysAgo: number): Conversation {
  // One duration is even and the other odd, so no day is a draw.
  const tomasSeconds = 40 + 2 * ((daysAgo * 17) % 43);
  const anaSeconds = 39 + 2 * ((daysAgo * 11) % 41);
  const [winner, loser] =
    anaSeconds < tomasSeconds ? [ana, tomas] : [tomas, ana];
  const [loserText, winnerText] = comments[daysAgo % comments.length]!;
  return {
    network: "signal",
    start: { daysAgo, time: `08:${10 + ((daysAgo * 7) % 45)}` },
    messages: [
      [
        tomas,
        `Crossword #${LATEST_PUZZLE_NUMBER - daysAgo + 1} in ${formatDuration(tomasSeconds)}`
      ],
      [ana, `${formatDuration(anaSeconds)} here`],
      [loser, loserText],
      [winner, winnerText]
    ]
  };
}

/** Enough history for several pages: two siblings compare crossword times every morning. */
export const longThread: DirectThread = {
  contact: tomas,
  conversations: Array.from({ length: DAY_COUNT }, (_, index) =>
    createDailyConversation(DAY_COUNT - index)
  ),
  replies: [
    [tomas, "Haven't done today's yet, no hints"],
    [tomas, "Sure, sis"]
  ]
};
