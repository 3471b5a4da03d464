import { createPollEvent, parsePoll, parseVote } from "./poll-content";

function createContent(optionIds: string[], maxSelections = 1) {
  const options = optionIds.map(id => ({ id, text: id }));
  return createPollEvent({
    question: "Lunch?",
    options,
    maxSelections,
    hidesResults: false
  }).content;
}

test("reads a poll with the stable names", () => {
  const poll = {
    kind: "m.disclosed",
    question: {
      "m.text": [
        { mimetype: "text/html", body: "<b>Lunch?</b>" },
        { body: "Lunch?" }
      ]
    },
    answers: [{ "m.id": "a", "m.text": [{ body: "Soup" }] }]
  };

  expect(parsePoll({ "m.poll": poll })).toEqual({
    question: "Lunch?",
    options: [{ id: "a", text: "Soup" }],
    maxSelections: 1,
    hidesResults: false
  });
});

test("reads a vote with the stable names", () => {
  expect(parseVote({ "m.selections": ["a"] })).toEqual(["a"]);
});

test("reads at most 20 options", () => {
  const optionIds = Array.from({ length: 25 }, (_, index) => String(index));

  expect(parsePoll(createContent(optionIds))?.options).toHaveLength(20);
});

test.each([
  [0, 1],
  [-3, 1],
  [1.5, 1],
  [99, 2]
])("max_selections %d allows %d of two options", (maxSelections, expected) => {
  expect(
    parsePoll(createContent(["a", "b"], maxSelections))?.maxSelections
  ).toBe(expected);
});

test.each([
  ["no options", createContent([])],
  ["a repeated option ID", createContent(["a", "a"])],
  [
    "a string in place of the poll",
    { "org.matrix.msc3381.poll.start": "Lunch?" }
  ]
])("rejects content with %s", (_description, content) => {
  expect(parsePoll(content)).toBeNull();
});
