import { convertDraftToPoll, findDraftErrors } from "./poll-draft";

const DRAFT = {
  question: "Lunch?",
  options: ["Soup", "Salad"],
  allowsMultipleSelections: false,
  hidesResults: false
};

test.each([
  [{ options: ["Soup", "", "Salad", " "] }, []],
  [{ question: " \n" }, [{ reason: "questionMissing" }]],
  [{ options: ["Soup", " "] }, [{ reason: "optionMissing", optionIndex: 1 }]],
  [
    { options: ["Café", " cafe\u0301 "] },
    [{ reason: "optionRepeated", optionIndex: 1 }]
  ],
  [{ options: ["A", "B", "C", "D"] }, [{ reason: "tooManyOptions" }]]
])("a draft with %j has the errors %j", (changes, expected) => {
  expect(findDraftErrors({ ...DRAFT, ...changes }, 3)).toEqual(expected);
});

test("blank options and stray spaces are dropped", () => {
  const poll = convertDraftToPoll({
    ...DRAFT,
    options: [" Miso  soup", "", "Salad\n"]
  });

  expect(poll.options.map(option => option.text)).toEqual([
    "Miso soup",
    "Salad"
  ]);
});
