import { getWellKnownOrigin } from "./well-known-origin";

test.each([
  ["example.org", "https://matrix.example.net", "https://example.org"],
  [
    "matrix.example.org",
    "https://matrix.example.org/synapse",
    "https://example.org"
  ],
  ["notexample.org", "https://notexample.org", "https://notexample.org"],
  ["nas.test:8448", "https://nas.test:8448", "https://nas.test:8448"],
  ["example.org:8008", "http://example.org:8008", "http://example.org:8008"]
])(
  "for the server name example.org, the address %s at %s gives %s",
  (name, baseUrl, expected) => {
    expect(getWellKnownOrigin("example.org", { name, baseUrl })).toBe(expected);
  }
);
