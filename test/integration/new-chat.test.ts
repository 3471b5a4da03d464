import type { Deployment, DirectPortal } from "../bridges";
import { registerContactCommands } from "../bridges/bot/contact-commands";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  type TestDevice
} from "../support";

let deployment: Deployment, device: TestDevice;

beforeEach(async () => {
  deployment = await startTestDeployment();
});

describe("by phone number", () => {
  let portals: DirectPortal[], botUserId: string;

  beforeEach(async () => {
    const { signal, telegram } = deployment.bridges;
    await (await signal.createDirectChat(MIRA)).contact.sendText("On Signal");
    portals = registerContactCommands(telegram, [MIRA]);
    botUserId = telegram.bot.userId;
    await telegram.sendBridgeState("CONNECTED");
    device = await signInDevice(deployment);
  });

  test("the chat joins the person's thread, which then replies on the chosen network", async () => {
    const roomId = await device.session.newChats.startPhoneChat(
      botUserId,
      MIRA.phoneNumber
    );

    expect(await device.getThread(roomId)).toMatchObject({
      networks: ["telegram", "signal"],
      replyRoute: { roomId: portals[0]?.roomId }
    });
  });

  test("an unknown number is reported", async () => {
    await expect(
      device.session.newChats.startPhoneChat(botUserId, "+4915550000077")
    ).rejects.toMatchObject({ reason: "notFound" });
  });
});

describe("on Matrix", () => {
  let userId: string;

  beforeEach(async () => {
    ({ userId } = await deployment.createMatrixUser({
      username: "ben",
      displayName: "Ben"
    }));
    device = await signInDevice(deployment);
  });

  test("a direct chat is encrypted", async () => {
    const roomId = await device.session.newChats.startMatrixChat(userId);

    expect(await device.getThread(roomId)).toMatchObject({
      kind: "direct",
      rooms: [{ handle: userId, encrypted: true }]
    });
  });

  test("an existing direct chat is reused", async () => {
    const roomId = await device.session.newChats.startMatrixChat(userId);

    expect(await device.session.newChats.startMatrixChat(userId)).toBe(roomId);
  });

  test("an unknown ID is reported", async () => {
    await expect(
      device.session.newChats.startMatrixChat("@nobody:example.org")
    ).rejects.toMatchObject({ reason: "notFound" });
  });

  test("a group is encrypted", async () => {
    const roomId = await device.session.newChats.createMatrixGroup(
      " Book club ",
      [userId]
    );

    expect(await device.getThread(roomId)).toMatchObject({
      kind: "group",
      title: "Book club",
      rooms: [{ encrypted: true }]
    });
  });
});
