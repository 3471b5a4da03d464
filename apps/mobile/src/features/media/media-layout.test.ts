import { getPhotoSize } from "./media-layout";

test.each([
  ["a landscape photo", 4000, 3000, { width: 280, height: 210 }],
  ["a portrait photo", 3000, 4000, { width: 240, height: 320 }],
  ["a panorama", 9000, 100, { width: 280, height: 120 }],
  ["a long screenshot", 100, 9000, { width: 180, height: 320 }],
  ["a photo without dimensions", null, null, { width: 280, height: 210 }]
])("sizes the bubble of %s", (_description, width, height, expected) => {
  expect(getPhotoSize({ width, height })).toEqual(expected);
});
