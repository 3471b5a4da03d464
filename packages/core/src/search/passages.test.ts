import { listPassages } from "./passages";

test("a short text is one passage", () => {
  expect(listPassages({ body: "Hi! Dinner?", transcript: "" })).toEqual([
    "Hi! Dinner?"
  ]);
});

test("a longer text has one passage per sentence", () => {
  const sentences = [
    "The train was late again this morning.",
    "Shall we eat at the new place on Friday?"
  ];

  expect(listPassages({ body: sentences.join(" "), transcript: "" })).toEqual(
    sentences
  );
});

test("a transcript is split into windows of eight words that overlap by four", () => {
  expect(
    listPassages({ body: "", transcript: "a b c d e f g h i j k l m" })
  ).toEqual(["a b c d e f g h", "e f g h i j k l", "i j k l m"]);
});
