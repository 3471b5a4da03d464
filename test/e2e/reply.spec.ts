import {
  expect,
  getMessage,
  openThread,
  sendMessage,
  signIn,
  test
} from "./support";

test("a merged thread shows one person's messages from every network", async ({
  page,
  demo
}) => {
  await signIn(page, demo);

  await openThread(page, "Mira Lindqvist");

  await expect(getMessage(page, "Found a flat in Alfama")).toHaveAccessibleName(
    /Telegram/
  );
  await expect(getMessage(page, "Booked! 14 to 19 May")).toHaveAccessibleName(
    /WhatsApp/
  );
  await expect(getMessage(page, "The ramen place")).toHaveAccessibleName(
    /Signal/
  );
});

test("a reply is answered on the network of the latest incoming message", async ({
  page,
  demo
}) => {
  await signIn(page, demo);
  await openThread(page, "Mira Lindqvist");

  await sendMessage(page, "7:30 works");

  await expect(
    getMessage(page, "Perfect, booking it now")
  ).toHaveAccessibleName(/Signal/);
  await expect(getMessage(page, "7:30 works")).toHaveAccessibleName(/Signal/);
});

test("a message queued offline is delivered once after reconnecting", async ({
  page,
  context,
  demo
}) => {
  const chat = await demo.deployment.bridges.signal.createDirectChat({
    name: "Lena"
  });
  await chat.contact.sendText("Where are you?");
  await signIn(page, demo);
  await openThread(page, "Lena");
  await context.setOffline(true);
  await sendMessage(page, "In a tunnel");
  await expect(getMessage(page, "In a tunnel")).toHaveAccessibleName(/Queued/);

  await context.setOffline(false);

  await expect(getMessage(page, "In a tunnel")).toHaveAccessibleName(/Sent/);
  expect(await chat.getUserTexts()).toEqual(["In a tunnel"]);
});
