import {
  expect,
  getButton,
  getField,
  getMessage,
  openThread,
  scrollUntilVisible,
  signIn,
  test
} from "./support";

/** The dialog is centred below the status bar. */
const MAX_CENTER_OFFSET = 24;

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

test("an open sheet becomes a dialog that stays centred", async ({
  page,
  demo
}) => {
  /** The distance in pixels between the centres of the dialog and the window. */
  const measureOffset = () =>
    page.getByTestId("modal-sheet").evaluate(dialog => {
      const { left, right, top, bottom } = dialog.getBoundingClientRect();
      return (
        Math.hypot(left + right - innerWidth, top + bottom - innerHeight) / 2
      );
    });
  await signIn(page, demo);
  await openThread(page, "Mira Lindqvist");
  await getButton(page, /^Reply network/).click();
  await expect(page.getByTestId("modal-sheet")).toBeInViewport({ ratio: 0.99 });

  for (const size of [
    { width: 768, height: 1024 },
    { width: 1024, height: 768 }
  ]) {
    await page.setViewportSize(size);

    await expect.poll(measureOffset).toBeLessThan(MAX_CENTER_OFFSET);
  }
});
