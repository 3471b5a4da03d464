import {
  expect,
  getButton,
  getField,
  getMessage,
  getVisibleText,
  scrollUntilVisible,
  signIn,
  test,
  waitForSyncedInbox
} from "./support";

test("a result opens its thread at an old message, from which the user can scroll to newer ones", async ({
  page,
  demo
}) => {
  await signIn(page, demo);
  await waitForSyncedInbox(page);
  await getButton(page, "Search").click();
  await getButton(page, "Index now").click();
  await expect(getVisibleText(page, /history of \d+ chat/i)).toBeHidden({
    timeout: 90_000
  });
  await getField(page, "Search messages and people").fill("crossword 585");

  await getButton(page, /Crossword #585/)
    .first()
    .click();

  await expect(getMessage(page, "Crossword #585")).toBeInViewport();
  await scrollUntilVisible(getMessage(page, "Crossword #600"), 300);
  await getButton(page, "Jump to latest").click();
  await expect(getMessage(page, "Crossword #612")).toBeInViewport();
});
