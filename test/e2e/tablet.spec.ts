import {
  expect,
  getField,
  getMessage,
  openThread,
  scrollUntilVisible,
  signIn,
  test
} from "./support";

test("unfolding keeps the scroll position and the input's focus", async ({
  page,
  demo
}) => {
  const earlierMessage = getMessage(page, "Crossword #585");
  await signIn(page, demo);
  await openThread(page, "Tomás");
  await expect(getMessage(page, "Crossword #612")).toBeInViewport();
  await scrollUntilVisible(earlierMessage, -500);
  await getField(page, "Message").focus();

  await page.setViewportSize({ width: 900, height: 844 });

  await expect(page.getByTestId("navigation-rail")).toBeVisible();
  await expect(getField(page, "Message")).toBeFocused();
  await expect(earlierMessage).toBeInViewport();
});
