import { countVotes, toggleOption, type Vote } from "./count-votes";
import type { Poll } from "./types";

const POLL: Poll = {
  question: "Lunch?",
  options: ["soup", "salad", "pasta"].map(id => ({ id, text: id })),
  maxSelections: 2,
  hidesResults: false
};

function createVote(
  sender: string,
  optionIds: string[],
  overrides?: Partial<Vote>
): Vote {
  return {
    sender,
    optionIds,
    isOwn: false,
    isPending: false,
    ts: 1,
    ...overrides
  };
}

test("only a person's last vote counts", () => {
  const votes = [createVote("@mira", ["soup"]), createVote("@mira", ["salad"])];

  expect(countVotes(POLL, votes, null).voteCounts).toEqual([0, 1, 0]);
});

test("a vote is truncated to maxSelections", () => {
  const votes = [createVote("@mira", ["pasta", "soup", "salad"])];

  expect(countVotes(POLL, votes, null)).toMatchObject({
    voteCounts: [1, 0, 1],
    voterCount: 1
  });
});

test.each([[[]], [["soup", "unknown"]]])(
  "the vote %p cancels the previous one",
  optionIds => {
    const votes = [
      createVote("@mira", ["soup"]),
      createVote("@mira", optionIds)
    ];

    expect(countVotes(POLL, votes, null)).toMatchObject({
      voteCounts: [0, 0, 0],
      voterCount: 0
    });
  }
);

test("the user and their own ghost are one voter", () => {
  const votes = [
    createVote("@ana", ["soup"], { isOwn: true }),
    createVote("@ghost", ["salad"], { isOwn: true })
  ];

  expect(countVotes(POLL, votes, null)).toMatchObject({
    voteCounts: [0, 1, 0],
    ownOptionIds: ["salad"]
  });
});

test("a vote after the end leaves the earlier one in force", () => {
  const votes = [
    createVote("@mira", ["soup"], { ts: 5 }),
    createVote("@mira", ["salad"], { ts: 6 })
  ];

  expect(countVotes(POLL, votes, 5).voteCounts).toEqual([1, 0, 0]);
});

test("hidden results appear only when the poll ends", () => {
  const poll = { ...POLL, hidesResults: true };
  const votes = [createVote("@mira", ["soup"])];

  expect(countVotes(poll, votes, null).voteCounts).toBeNull();
  expect(countVotes(poll, votes, 5).voteCounts).toEqual([1, 0, 0]);
});

test.each([
  [["soup"], "soup", 1, []],
  [["soup"], "salad", 1, ["salad"]],
  [["soup"], "salad", 2, ["soup", "salad"]],
  [["soup", "salad"], "pasta", 2, ["salad", "pasta"]]
])(
  "with %p selected, toggling %s under a limit of %d gives %p",
  (selectedIds, optionId, maxSelections, expected) => {
    expect(toggleOption(selectedIds, optionId, maxSelections)).toEqual(
      expected
    );
  }
);
