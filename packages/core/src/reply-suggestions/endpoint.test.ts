import { applyServerEdits, parseAiEndpoint, parseApiKey } from "./endpoint";

test.each([
  [" AI.example.org/ ", "https://ai.example.org/v1"],
  ["http://ai.example.org:11434", "http://ai.example.org:11434/v1"],
  ["https://ai.example.org/v1/", "https://ai.example.org/v1"],
  ["ai.example.org/v1/chat/completions", "https://ai.example.org/v1"],
  ["ai.example.org/v1/models", "https://ai.example.org/v1"],
  ["ai.example.org/api/generate", "https://ai.example.org/v1"],
  ["ai.example.org/api/chat/completions", "https://ai.example.org/api"],
  ["example.org/ollama", "https://example.org/ollama/v1"]
])("%j has the base URL %s", (text, expectedUrl) => {
  expect(parseAiEndpoint(text)?.url).toBe(expectedUrl);
});

test.each(["", "my server", "ftp://example.org"])("%j is no endpoint", text => {
  expect(parseAiEndpoint(text)).toBeNull();
});

test.each([
  [" sk-1\n", "sk-1"],
  ["Bearer sk-1", "sk-1"],
  ["sk-1…", null]
])("the key %j is read as %j", (text, expectedKey) => {
  expect(parseApiKey(text)).toBe(expectedKey);
});

test.each([
  [{ model: "other" }, "saved"],
  [{ endpoint: "AI.example.org/api/v2" }, "saved"],
  [{ endpoint: "ai.example.com" }, ""],
  [{ endpoint: "ai.example.org:8443" }, ""],
  [{ endpoint: "http://ai.example.org" }, ""],
  [{ endpoint: "ai.example.com", apiKey: "typed" }, "typed"]
])("after the edits %j the key is %j", (edits, expectedKey) => {
  const savedServer = {
    endpoint: "https://ai.example.org/v1",
    model: "qwen",
    apiKey: "saved"
  };

  expect(applyServerEdits(savedServer, edits).apiKey).toBe(expectedKey);
});
