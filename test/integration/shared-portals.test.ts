import { MIRA, signInDevice, startTestDeployment } from "../support";

const EVE = { name: "Eve", phoneNumber: "+4915550000002" };

/** Eve has an account on the same homeserver and a login on the same bridge. */
async function startSharedBridge() {
  const deployment = await startTestDeployment();
  const bridge = deployment.bridges.signal;
  return {
    deployment,
    bridge,
    eve: await deployment.createMatrixUser({ username: "eve" }),
    eveLoginId: bridge.definition.getRemoteId(EVE)
  };
}

test("another user's direct chat is not merged into the user's own with that contact", async () => {
  const { deployment, bridge, eve, eveLoginId } = await startSharedBridge();
  const ownChat = await bridge.createDirectChat(MIRA);
  const eveChat = await bridge.createDirectChat(MIRA, { loginId: eveLoginId });
  await eveChat.bot.addMember(eve);
  await eveChat.contact.sendText("For Eve");

  const device = await signInDevice(deployment);

  expect((await device.getThread(ownChat.roomId)).rooms).toMatchObject([
    { roomId: ownChat.roomId }
  ]);
});

test("the ghost of the user who bridged a shared group is not taken for the user's own", async () => {
  const { deployment, bridge, eve } = await startSharedBridge();
  const chat = await bridge.createDirectChat(EVE);
  await chat.contact.sendText("Hello");
  const group = await bridge.createGroupChat({
    name: "Family",
    members: [EVE]
  });
  await group.bot.sendState("io.element.functional_members", {
    service_members: [chat.contact.userId]
  });
  await group.bot.addMember(eve);

  const device = await signInDevice(deployment);

  expect((await device.getMessages(chat.roomId)).at(-1)).toMatchObject({
    body: "Hello",
    direction: "inbound"
  });
});

test("the user's own chat stays direct with a guest, once the bridge has listed its login", async () => {
  const { deployment, bridge, eve } = await startSharedBridge();
  const chat = await bridge.createDirectChat(MIRA);
  await chat.bot.addMember(eve);
  await bridge.startBot();
  const device = await signInDevice(deployment);

  await device.session.bridges.refreshStatus(bridge.bot.userId, 0);

  expect((await device.getThread(chat.roomId)).kind).toBe("direct");
});
