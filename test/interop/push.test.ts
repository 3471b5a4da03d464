import { createDeployment, type Deployment } from "../bridges";
import { clientPath, type TestHomeserver } from "../homeserver";
import { waitUntil } from "../support";
import {
  createEncryptedPortal,
  waitForUploadedKeys
} from "../support/encryption";
import { signInHeadlessPhone } from "../support/headless-phone";
import { startSynapse } from "./synapse";

const SECRET_TEXT = "The gate code is 4821";

let deployment: Deployment<TestHomeserver>;

beforeAll(async () => {
  deployment = await createDeployment(appservices =>
    startSynapse({ appservices })
  );
});

afterAll(() => deployment?.close());

/** After the restart the phone has no long-poll, so it syncs only when a push arrives. */
async function signInWithUnifiedPush() {
  const phone = await signInHeadlessPhone(deployment);
  await waitForUploadedKeys(phone, deployment.user);
  const gateway = await phone.connectGateway();
  await phone.selectPushMode("unifiedpush");
  await phone.restartApp();
  await phone.receivePush();
  return { phone, gateway };
}

test("a push turns an encrypted message into a decrypted notification", async () => {
  const portal = await createEncryptedPortal(deployment);
  const { phone } = await signInWithUnifiedPush();

  await portal.sendContactText(SECRET_TEXT);

  expect(await waitUntil(() => phone.getOnlyNotification())).toMatchObject({
    title: "Mira",
    subtitle: "WhatsApp",
    body: SECRET_TEXT
  });
});

test("the push for an unencrypted message holds neither its text nor its sender", async () => {
  const chat = await deployment.bridges.signal.createDirectChat({
    name: "Jonas Weber"
  });
  const { gateway } = await signInWithUnifiedPush();

  const eventId = await chat.contact.sendText(SECRET_TEXT);

  await waitUntil(() => expect(gateway.payloads.join()).toContain(eventId));
  for (const text of [SECRET_TEXT, "Jonas Weber", chat.contact.userId])
    expect(gateway.payloads.join()).not.toContain(text);
});

test("a change to sync removes the pusher", async () => {
  const { phone, gateway } = await signInWithUnifiedPush();
  const fetchPushers = async () =>
    JSON.stringify(await deployment.user.api.get(clientPath`/pushers`));
  expect(await fetchPushers()).toContain(gateway.endpoint);

  await phone.selectPushMode("sync");

  expect(await fetchPushers()).not.toContain(gateway.endpoint);
});

test("in a group that its bridge muted, Synapse's rules let only mentions notify", async () => {
  const group = await deployment.bridges.signal.createGroupChat({
    name: "Hikers",
    members: [{ name: "Sam" }]
  });
  await group.user.muteRoom();
  const phone = await signInHeadlessPhone(deployment);
  const sendMessage = (body: string, mentions: object) =>
    group.getMember("Sam").sendEvent("m.room.message", {
      msgtype: "m.text",
      body,
      "m.mentions": mentions
    });

  await sendMessage("Plain", {});
  await sendMessage("@room without the power level", { room: true });
  await sendMessage("Mention", { user_ids: [deployment.user.userId] });
  await phone.receivePush();

  expect(phone.getOnlyNotification().conversation?.messages).toMatchObject([
    { text: "Mention" }
  ]);
});
