import fc from "fast-check";
import type { JsonObject } from "../matrix";
import { parseAttachment } from "./attachment-content";

const URL = "mxc://example.org/abc";

function parseImage(content: JsonObject) {
  return parseAttachment(
    { msgtype: "m.image", body: "photo.jpg", url: URL, ...content },
    null
  );
}

test.each([
  [{ body: "Look", filename: "photo.jpg" }, true],
  [{ body: "photo.jpg", filename: "photo.jpg" }, false],
  [{ body: "photo.jpg" }, false]
])("%j has a caption: %s", (content, expected) => {
  expect(parseImage(content)?.hasCaption).toBe(expected);
});

test.each([
  "https://example.org/a.png",
  "file:///data/sheaf.db",
  "mxc://example.org/../config"
])("%s is no attachment", url => {
  expect(parseImage({ url })).toBeNull();
});

test("a malformed encrypted file does not fall back on the plain URL", () => {
  expect(parseImage({ file: { url: URL } })).toBeNull();
});

test("a direction override cannot disguise the extension", () => {
  expect(parseImage({ filename: "invoice\u202Efdp.apk" })?.fileName).toBe(
    "invoicefdp.apk"
  );
});

test("a large image without a thumbnail is previewed through the server's", () => {
  expect(parseImage({ info: { size: 5_000_000 } })?.preview).toHaveProperty(
    "scaledSize"
  );
});

test("a GIF is previewed unscaled, so that it animates", () => {
  expect(
    parseImage({ info: { mimetype: "image/gif" } })?.preview
  ).not.toHaveProperty("scaledSize");
});

test("an MP3 keeps the extension that players know", () => {
  expect(
    parseImage({ body: "Song.MP3", info: { mimetype: "audio/mpeg" } })?.source
  ).toHaveProperty("extension", "mp3");
});

test("any metadata gives a path-safe extension and a usable width", () => {
  const value = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom("constructor", "a.__proto__", "../a.b/c", 1e308)
  );
  const info = fc.oneof(
    value,
    fc.record({
      mimetype: value,
      w: value,
      thumbnail_file: value,
      thumbnail_info: value
    })
  );
  fc.assert(
    fc.property(fc.record({ body: value, filename: value, info }), content => {
      const attachment = parseImage(content);
      expect(attachment?.source).toHaveProperty(
        "extension",
        expect.stringMatching(/^[\w-]+$/)
      );
      expect(attachment?.width ?? 1).toBeGreaterThan(0);
    }),
    { seed: 6 }
  );
});
