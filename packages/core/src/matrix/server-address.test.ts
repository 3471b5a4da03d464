import { isPlainHttpAddress, parseServerAddress } from "./server-address";

test.each([
  [" Example.ORG/ ", "https://example.org"],
  ["example.org.", "https://example.org"],
  ["\u200bexample.org\n", "https://example.org"],
  ["@ana:example.org:8448", "https://example.org:8448"],
  ["ana@example.org", "https://example.org"],
  ["HTTPS://example.org/Matrix/", "https://example.org/Matrix"],
  ["https://example.org/_matrix/static/", "https://example.org"],
  ["https://example.org/#/login", "https://example.org"],
  ["http://192.168.1.5:8008", "http://192.168.1.5:8008"],
  ["[::1]:8448", "https://[::1]:8448"]
])("%j has the base URL %s", (text, expectedBaseUrl) => {
  expect(parseServerAddress(text).baseUrl).toBe(expectedBaseUrl);
});

test.each([
  "",
  "my server",
  "ftp://example.org",
  "example..org",
  "example.org:70000",
  "@ana"
])("%j is not an address", text => {
  expect(parseServerAddress(text)).toBeNull();
});

test.each([
  ["http://192.168.1.5", true],
  ["http://127.0.0.1.example.org", true],
  ["http://127.0.0.1:8008", false],
  ["http://localhost", false],
  ["192.168.1.5", false]
])("%s needs the plain HTTP confirmation: %s", (text, expected) => {
  expect(isPlainHttpAddress(parseServerAddress(text))).toBe(expected);
});
