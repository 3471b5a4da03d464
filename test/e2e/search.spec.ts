import {
  expect,
  getButton,
  getField,
  getMessage,
  getVisibleText,
  scrollUntilVisible,
  signInToDeployment,
  test,
  waitForSyncedInbox
} from "./support";

// Not the demo account, because the history download pauses after each of its many rooms.
test("a result opens its thread at an old message, from which the user can scroll to newer ones", async ({
  page,
  deployment
}) => {
  const { contact } = await deployment.bridges.signal.createDirectChat({
    name: "Tomás"
  });
  for (let puzzleNumber = 100; puzzleNumber <= 250; puzzleNumber++)
    await contact.sendText(`Crossword #${puzzleNumber}`);
  await signInToDeployment(page, deployment);
  await waitForSyncedInbox(page);
  await getButton(page, "Search").click();
  await getButton(page, "Index now").click();
  await expect(getVisibleText(page, /history of \d+ chat/i)).toBeHidden({
    timeout: 90_000
  });
  await getField(page, "Search all chats").fill("crossword 140");

  await getButton(page, /Crossword #140/)
    .first()
    .click();

  await expect(getMessage(page, "Crossword #140")).toBeInViewport();
  await scrollUntilVisible(getMessage(page, "Crossword #200"), 300);
  await getButton(page, "Jump to latest").click();
  await expect(getMessage(page, "Crossword #250")).toBeInViewport();
});
