import type { JsonObject } from "../matrix";
import { findContentRefusal } from "./content-limits";
import { parseRoomFeatures } from "./room-features";

const features = parseRoomFeatures({
  max_text_length: 3,
  file: {
    "m.image": {
      mime_types: { "image/*": 2, "image/heic": -2 },
      max_size: 100,
      max_caption_length: 5
    },
    "m.audio": { mime_types: { "audio/ogg": 0 }, caption: -1 }
  }
});

function findReason(content: JsonObject) {
  return findContentRefusal(features, { type: "m.room.message", content })
    ?.reason;
}

test.each([
  ["😂😂😂", undefined],
  ["abcd", "textTooLong"]
])("the text %j is refused with %s", (body, expectedReason) => {
  expect(findReason({ msgtype: "m.text", body })).toBe(expectedReason);
});

test.each([
  ["m.image", { mimetype: "image/png", size: 100 }, undefined],
  ["m.image", { mimetype: "image/png", size: 101 }, "fileTooLargeForNetwork"],
  ["m.image", { mimetype: "image/heic" }, "fileTypeUnsupported"],
  ["m.audio", { mimetype: "audio/ogg; codecs=opus" }, undefined],
  ["m.audio", { mimetype: "audio/mp4" }, "fileTypeUnsupported"],
  ["m.file", { mimetype: "text/plain" }, "fileTypeUnsupported"]
])("%s with %j is refused with %s", (msgtype, info, expectedReason) => {
  expect(findReason({ msgtype, body: "file name", info })).toBe(expectedReason);
});

test.each([
  ["m.image", "image/png", "captionTooLong"],
  ["m.audio", "audio/ogg", "captionUnsupported"]
])("a caption on %s (%s) is refused with %s", (msgtype, mimetype, expected) => {
  const content = {
    msgtype,
    body: "Sunset",
    filename: "a",
    info: { mimetype }
  };

  expect(findReason(content)).toBe(expected);
});

test("fields of the wrong type declare no support and no limit", () => {
  expect(
    parseRoomFeatures({ edit: "2", edit_max_age: [], file: 7 })
  ).toMatchObject({ canEdit: false, editMaxAgeMs: null, files: {} });
});
