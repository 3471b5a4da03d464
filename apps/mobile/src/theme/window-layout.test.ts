import { getWindowLayout } from "./window-layout";

test.each([
  [699, 1000, { isSplit: false, listWidth: 699, detailWidth: 699 }],
  [932, 479, { isSplit: false, hasRail: false }],
  [700, 480, { isSplit: true, listWidth: 280, detailWidth: 420 }],
  [839, 1000, { hasRail: false, listWidth: 320, detailWidth: 519 }],
  [840, 1000, { hasRail: true, listWidth: 310, detailWidth: 466 }]
])("a window of %d × %d has the layout %j", (width, height, expected) => {
  expect(getWindowLayout(width, height)).toMatchObject(expected);
});
