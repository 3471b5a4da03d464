import {
  createMatrixDirectChat,
  createMatrixGroupChat,
  RoomMember
} from "../../test/bridges";
import {
  getButton,
  getField,
  openBridges,
  openThread,
  sendMessage,
  signIn,
  signInToDeployment,
  waitForText
} from "../../test/e2e/support";
import { errorResponses } from "../../test/homeserver";
import { test } from "./fixtures";

const PROFILE_ROUTE = { path: /\/profile\/@[\w-]+bot:/, times: Infinity };

test("list and details", async ({ page, context, demo, screenshots }) => {
  const bot = await demo.deployment.createMatrixUser({ username: "zulip" });
  const content = {
    bridgebot: bot.userId,
    protocol: { id: "zulip", displayname: "Zulip" },
    channel: { id: "1" }
  };
  const roomId = await bot.createRoom({
    name: "Design",
    invite: [demo.deployment.user.userId],
    initial_state: [{ type: "m.bridge", content }]
  });
  await new RoomMember(demo.deployment.user, roomId).join();
  await signIn(page, demo);
  await openBridges(page);
  await waitForText(page, "Discord");
  await screenshots.captureState("list");

  await getButton(page, /Zulip/).click();
  await waitForText(page, "Trust this bridge?");
  await screenshots.captureState("trust");
  await getButton(page, "Cancel").click();

  await getButton(page, /WhatsApp.*Connected/).click();
  await waitForText(page, "Log out");
  await getButton(page, /Double puppeting/).click();
  await screenshots.captureState("setup-check");
  await getButton(page, "Log out").click();
  await waitForText(page, "Your chats stay");
  await screenshots.captureState("log-out");
  await getButton(page, "Cancel").click();
  await getButton(page, "Back").click();

  await getButton(page, /SMS.*Error/).click();
  await screenshots.captureState("logged-out");
  await getButton(page, "Back").click();

  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await screenshots.captureState("offline");
});

test("search", async ({ page, deployment, screenshots }) => {
  const { homeserver } = deployment;
  const profiles = homeserver.faults.holdResponse(PROFILE_ROUTE);
  await signInToDeployment(page, deployment);
  await openBridges(page);
  await screenshots.captureState("loading");

  profiles.drop();
  await waitForText(page, "Couldn't search for bridges");
  await screenshots.captureState("search-failed");

  homeserver.faults.clear();
  homeserver.faults.respond(PROFILE_ROUTE, {
    status: 404,
    body: { errcode: "M_NOT_FOUND" }
  });
  await getButton(page, "Retry").click();
  await waitForText(page, "No bridges found");
  await screenshots.captureState("empty");

  await getButton(page, "Add a bridge").click();
  await getField(page, "Bot ID").fill("@wa:example.org");
  await getButton(page, "Add bridge").click();
  await waitForText(page, "There is no such user");
  await screenshots.captureState("add");
});

test("invites", async ({ page, deployment, screenshots }) => {
  const { homeserver, user, bridges, createMatrixUser } = deployment;
  const contact = await createMatrixUser({
    username: "noor.h",
    displayName: "نور حداد"
  });
  const invite = { user, acceptInvite: false };
  await createMatrixDirectChat({ ...invite, contact });
  await createMatrixGroupChat({
    ...invite,
    members: [contact],
    name: "Repair café volunteers, Saturday morning shift at the library"
  });
  for (const name of ["Choir", "Flat 3B", "Five-a-side", "Cousins"])
    await bridges.whatsapp.createGroupChat({ name, members: [] }, invite);
  await bridges.signal.createDirectChat({ name: "Jo" }, invite);
  homeserver.faults.holdResponse({ path: "/join/", times: 2 }).release();
  homeserver.faults.respond(
    { path: "/join/" },
    errorResponses.rateLimited(600_000)
  );
  await signInToDeployment(page, deployment);
  await waitForText(page, "Joining 3 of 5 chats");
  await screenshots.captureState("inbox");

  await getButton(page, /Joining/).click();
  await screenshots.captureState("join-queue");
  await getButton(page, "Back").click();

  await getButton(page, "Requests, 2").click();
  await screenshots.captureState("requests");
  await getButton(page, "Decline").last().click();
  await getButton(page, "Decline").first().click();
  await waitForText(page, "No requests");
  await screenshots.captureState("requests-empty");
});

test("thread", async ({ page, deployment, screenshots }) => {
  const chat = await deployment.bridges.whatsapp.createDirectChat({
    name: "Kim Berger"
  });
  await chat.contact.sendText("Are you on your way?");
  await signInToDeployment(page, deployment);
  await openThread(page, "Kim Berger");

  await sendMessage(page, "Five more minutes");
  const { event_id } = await chat.waitForUserText("Five more minutes");
  await chat.sendDeliveryError(event_id, "Server returned error 479");
  await waitForText(page, "Not delivered");
  await screenshots.captureState("not-delivered");

  await sendMessage(page, "!wait for me");
  await waitForText(page, "Send as a bridge command?");
  await screenshots.captureState("command-warning");
  await getButton(page, "Edit message").click();

  await chat.bot.sendState("m.room.tombstone", {
    replacement_room: "!replacement"
  });
  await waitForText(page, "This chat has moved");
  await screenshots.captureState("moved");
});
