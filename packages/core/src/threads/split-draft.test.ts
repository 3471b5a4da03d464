import { splitDraft } from "./split-draft";

const DRAFTS = [
  { roomId: "!ana", text: "Hi Ana" },
  { roomId: "!ben", text: "Hi Ben" }
];

test.each([
  [
    "nothing changed",
    "Hi Ana\n\nHi Ben",
    { "!ana": "Hi Ana", "!ben": "Hi Ben" }
  ],
  [
    "the first edited",
    "Hi Ana!\n\nHi Ben",
    { "!ana": "Hi Ana!", "!ben": "Hi Ben" }
  ],
  [
    "the second edited",
    "Hi Ana\n\nOh, Hi Ben",
    { "!ana": "Hi Ana", "!ben": "Oh, Hi Ben" }
  ],
  [
    "both edited",
    "Hey Ana\n\nHey Ben",
    { "!ana": "Hey Ana", "!ben": "Hey Ben" }
  ],
  [
    "the separator half deleted",
    "Hi Ana\nHi Ben",
    { "!ana": "Hi Ana", "!ben": "Hi Ben" }
  ],
  ["the first deleted", "Hi Ben, lunch?", { "!ben": "Hi Ben, lunch?" }],
  ["the second deleted", "Hi Ana", { "!ana": "Hi Ana" }],
  ["both deleted", " ", {}]
])("with %s, each draft stays in its room", (_edit, text, expectedTexts) => {
  const drafts = splitDraft(DRAFTS, text);

  expect(
    Object.fromEntries(drafts.map(draft => [draft.roomId, draft.text]))
  ).toEqual(expectedTexts);
});
