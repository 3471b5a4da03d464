import { parseSuggestions } from "./parse-suggestions";

test.each([
  '["Yes", "No"]',
  'Here you go:\n```json\n["Yes", " No "]\n```',
  '{"replies": ["Yes", "Yes", "", "No"]}',
  '<think>["Maybe"]</think>["Yes", "No"]',
  'Some replies:\n1. "Yes"\n2) No',
  "- Yes\r\n- No\r\n",
  `["Yes", "${"long ".repeat(30)}", "No"]`
])("%j gives Yes and No", completion => {
  expect(parseSuggestions(completion)).toEqual(["Yes", "No"]);
});

test.each([
  "",
  "I cannot help with that.",
  '["Yes", "N',
  "[1, 2]",
  "<think>\n- First"
])("%j gives nothing", completion => {
  expect(parseSuggestions(completion)).toEqual([]);
});

test("at most three replies are kept", () => {
  expect(parseSuggestions('["a", "b", "c", "d"]')).toEqual(["a", "b", "c"]);
});
