import {
  expect,
  getMessage,
  openThread,
  scrollUntilVisible,
  signIn,
  test
} from "./support";

test("scrolling up loads earlier pages of a thread", async ({ page, demo }) => {
  const thirdPageMessage = getMessage(page, "Crossword #585");
  await signIn(page, demo);
  await openThread(page, "Tomás");
  await expect(getMessage(page, "Crossword #612")).toBeInViewport();

  await scrollUntilVisible(thirdPageMessage, -500);

  await expect(thirdPageMessage).toBeInViewport();
});
