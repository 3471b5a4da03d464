import { RoomMember, type Deployment } from "../bridges";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";
import { findBridge, waitForBridge } from "../support/bridge-actions";

const RENAMED_BOT_ID = "@wa:example.org";

/** A room in which the local user `wa` claims that `bridgebot` bridges Mira's WhatsApp chat. */
async function createClaimedPortal(deployment: Deployment, bridgebot: string) {
  const creator = await deployment.createMatrixUser({ username: "wa" });
  const content = {
    bridgebot,
    protocol: { id: "whatsapp" },
    channel: { id: `${MIRA.phoneNumber.slice(1)}@s.whatsapp.net` },
    "com.beeper.room_type.v2": "dm"
  };
  const roomId = await creator.createRoom({
    name: MIRA.name,
    invite: [deployment.user.userId],
    initial_state: [{ type: "m.bridge", content }]
  });
  return new RoomMember(deployment.user, roomId);
}

async function signInWithClaimedPortal(bridgebot: string) {
  const deployment = await startTestDeployment();
  await deployment.bridges.signal.createDirectChat(MIRA);
  const room = await createClaimedPortal(deployment, bridgebot);
  await room.join();
  const device = await signInDevice(deployment);
  const getNetworks = async () =>
    (await device.getThread(room.roomId)).networks.sort();
  return { device, getNetworks };
}

/** Lists one bridge in the well-known file, behind the homeserver's own address. */
function serveWellKnownFile({ homeserver: { faults, baseUrl } }: Deployment) {
  const serveJson = (path: string, body: Record<string, unknown>) =>
    faults.respond({ path, times: Infinity }, { status: 200, body });
  serveJson("/.well-known/matrix/mautrix", {
    "fi.mau.bridges": [`${baseUrl}/bridges/wa/`]
  });
  serveJson("/openid/request_token", { access_token: "open-id-token" });
  serveJson("/bridges/wa/_matrix/provision/v3/whoami", {
    bridge_bot: RENAMED_BOT_ID,
    command_prefix: "!w",
    network: { network_id: "whatsapp", displayname: "WhatsApp" }
  });
}

async function listNetworks({ session }: TestDevice) {
  return (await session.bridges.listBridges()).map(bridge => bridge.network);
}

test("bots with default names are found by their profiles", async () => {
  const device = await signInDevice(await startTestDeployment());

  await device.session.bridges.discoverBridges();

  expect(await listNetworks(device)).toEqual([
    "whatsapp",
    "signal",
    "telegram",
    "gmessages",
    "mattermost",
    "sms",
    "other:Discord"
  ]);
});

describe("the well-known file", () => {
  test("names a bot, which is trusted without a question", async () => {
    const deployment = await startTestDeployment();
    serveWellKnownFile(deployment);

    const device = await signInDevice(deployment);

    await waitForBridge(device, RENAMED_BOT_ID, {
      network: "whatsapp",
      commandPrefix: "!w",
      provisioningUrl: `${deployment.homeserver.baseUrl}/bridges/wa`
    });
  });

  test("leads to a request with an OpenID token in place of the access token", async () => {
    const deployment = await startTestDeployment();
    serveWellKnownFile(deployment);

    await signInDevice(deployment);

    await waitUntil(() =>
      expect(
        deployment.homeserver.findRequests({ path: "/provision/v3/whoami" })
      ).toMatchObject([
        { headers: { authorization: "Bearer openid:open-id-token" } }
      ])
    );
  });

  test("can name a bridge whose 401 neither fails discovery nor ends the session", async () => {
    const deployment = await startTestDeployment();
    deployment.homeserver.faults.respond(
      { path: "/provision/", times: Infinity },
      errorResponses.unknownToken
    );
    serveWellKnownFile(deployment);
    const device = await signInDevice(deployment);

    await device.session.bridges.discoverBridges();

    expect(await findBridge(device, RENAMED_BOT_ID)).toBeUndefined();
  });
});

describe("a bot that is seen only in room state", () => {
  test("gives no badge and no merge until it is confirmed", async () => {
    const { device, getNetworks } =
      await signInWithClaimedPortal(RENAMED_BOT_ID);

    expect(await getNetworks()).toEqual(["matrix"]);
    expect(await device.session.bridges.listUnconfirmedBridges()).toEqual([
      { botUserId: RENAMED_BOT_ID, network: "whatsapp" }
    ]);
  });

  test("has its chats merged once it is confirmed", async () => {
    const { device, getNetworks } =
      await signInWithClaimedPortal(RENAMED_BOT_ID);

    await device.session.bridges.setBridgeTrusted(RENAMED_BOT_ID, true);

    expect(await getNetworks()).toEqual(["signal", "whatsapp"]);
  });

  test("loses its badge and merge when the trust is withdrawn", async () => {
    const { device, getNetworks } =
      await signInWithClaimedPortal(RENAMED_BOT_ID);
    await device.session.bridges.setBridgeTrusted(RENAMED_BOT_ID, true);

    await device.session.bridges.setBridgeTrusted(RENAMED_BOT_ID, false);

    expect(await getNetworks()).toEqual(["matrix"]);
  });
});

describe("a stranger's room that names a trusted bot", () => {
  test("gains no badge, merge or offer to trust", async () => {
    const { device, getNetworks } = await signInWithClaimedPortal(
      "@whatsappbot:example.org"
    );

    expect(await getNetworks()).toEqual(["matrix"]);
    expect(await listNetworks(device)).toEqual(["signal"]);
    expect(await device.session.bridges.listUnconfirmedBridges()).toEqual([]);
  });

  test("stays a request while real portals are joined", async () => {
    const deployment = await startTestDeployment();
    const { roomId } = await createClaimedPortal(
      deployment,
      "@whatsappbot:example.org"
    );
    const portal = await deployment.bridges.signal.createDirectChat(MIRA, {
      acceptInvite: false
    });

    const device = await signInDevice(deployment);
    await waitUntil(() => device.getThread(portal.roomId));

    expect((await device.session.invites.getOverview()).requests).toMatchObject(
      [{ roomId }]
    );
  });
});

describe("a typed bot ID", () => {
  test("adds a bridge under the network of its profile", async () => {
    const deployment = await startTestDeployment();
    await deployment.createMatrixUser({
      username: "zulip",
      displayName: "Zulip bridge bot"
    });
    const device = await signInDevice(deployment);

    await device.session.bridges.addBridge(" Zulip ");

    expect(await listNetworks(device)).toEqual(["other:Zulip"]);
  });

  test("is refused if no such user exists", async () => {
    const device = await signInDevice(await startTestDeployment());

    await expect(
      device.session.bridges.addBridge("nobody")
    ).rejects.toMatchObject({ reason: "notFound" });
  });
});
