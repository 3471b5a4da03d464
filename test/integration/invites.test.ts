import {
  createMatrixDirectChat,
  createMatrixGroupChat,
  type Deployment
} from "../bridges";
import { errorResponses } from "../homeserver";
import {
  MIRA,
  signInDevice,
  startTestDeployment,
  waitUntil,
  type TestDevice
} from "../support";

const JOIN_ROUTE = { method: "POST", path: "/join/" } as const;
const FORBIDDEN = { status: 403, body: { errcode: "M_FORBIDDEN" } };

/** Invites the user to group portals without ghosts, which take one request each. */
async function invitePortals(
  { bridges, user }: Deployment,
  portalCount: number
) {
  const { bot } = bridges.whatsapp;
  const roomIds: string[] = [];
  for (let index = 0; index < portalCount; index++) {
    const content = {
      bridgebot: bot.userId,
      protocol: { id: "whatsapp" },
      channel: { id: `${index}@g.us` }
    };
    roomIds.push(
      await bot.createRoom({
        name: `Group ${index}`,
        invite: [user.userId],
        initial_state: [{ type: "m.bridge", content }]
      })
    );
  }
  return roomIds;
}

async function inviteAsStranger(deployment: Deployment) {
  return createMatrixDirectChat({
    user: deployment.user,
    contact: await deployment.createMatrixUser({
      username: "sam",
      displayName: "Sam"
    }),
    acceptInvite: false
  });
}

function getOverview({ session }: TestDevice) {
  return session.invites.getOverview();
}

test("200 portals are joined through rate limits and a restart, and a stranger's invite is not", async () => {
  const deployment = await startTestDeployment();
  const roomIds = await invitePortals(deployment, 200);
  const strangerChat = await inviteAsStranger(deployment);
  const limitedRoute = { ...JOIN_ROUTE, path: `/join/${roomIds[100]}` };
  deployment.homeserver.faults.respond(
    limitedRoute,
    errorResponses.rateLimited(600_000)
  );
  deployment.homeserver.faults.respond(
    { ...JOIN_ROUTE, times: 3 },
    errorResponses.rateLimited(10)
  );
  const device = await signInDevice(deployment);
  await waitUntil(
    () =>
      expect(deployment.homeserver.findRequests(limitedRoute)).toHaveLength(1),
    60_000
  );

  await device.restartApp();

  await waitUntil(
    () =>
      expect(deployment.homeserver.findRequests(JOIN_ROUTE)).toHaveLength(204),
    60_000
  );
  for (const roomId of roomIds) await waitUntil(() => device.getThread(roomId));
  expect(await getOverview(device)).toMatchObject({
    requests: [{ roomId: strangerChat.roomId }],
    queuedChats: []
  });
}, 120_000);

describe("while a rate limit pauses the queue", () => {
  async function startRateLimitedQueue() {
    const deployment = await startTestDeployment();
    await invitePortals(deployment, 4);
    deployment.homeserver.faults.holdResponse(JOIN_ROUTE).release();
    deployment.homeserver.faults.respond(
      JOIN_ROUTE,
      errorResponses.rateLimited(30_000)
    );
    const device = await signInDevice(deployment);
    await device.waitForLogEvent("invites.join.failed");
    await device.syncNow();
    return { deployment, device };
  }

  test("the overview counts joined and waiting chats", async () => {
    const { device } = await startRateLimitedQueue();

    const { joinedChatCount, queuedChats } = await getOverview(device);

    expect([joinedChatCount, queuedChats.length]).toEqual([1, 3]);
  });

  test("the chat that the user taps is joined next", async () => {
    const { deployment, device } = await startRateLimitedQueue();
    const roomId = (await getOverview(device)).queuedChats.at(-1)?.roomId ?? "";

    const join = device.session.invites.joinRoom(roomId);
    await device.syncNow();
    device.platform.clock.advanceTime(30_000);
    await join;

    expect(deployment.homeserver.findRequests(JOIN_ROUTE)[2]?.path).toContain(
      roomId
    );
  });
});

test("a portal that keeps failing does not block the others", async () => {
  const deployment = await startTestDeployment();
  const [brokenRoomId] = (await invitePortals(deployment, 3)).sort();
  deployment.homeserver.faults.respond(
    { path: `/join/${brokenRoomId}`, times: Infinity },
    errorResponses.internalError
  );

  const device = await signInDevice(deployment);

  await device.waitThroughBackoff(async () =>
    expect(await device.getInbox()).toHaveLength(2)
  );
});

test("a portal that the homeserver refuses becomes a request", async () => {
  const deployment = await startTestDeployment();
  const [roomId] = await invitePortals(deployment, 1);
  deployment.homeserver.faults.respond(JOIN_ROUTE, FORBIDDEN);

  const device = await signInDevice(deployment);

  await waitUntil(async () =>
    expect(await getOverview(device)).toMatchObject({
      requests: [{ roomId }],
      queuedChats: []
    })
  );
});

test("a user named like the ghost of a bridge that is not installed makes a request", async () => {
  const deployment = await startTestDeployment();
  const stranger = await deployment.createMatrixUser({ username: "slack_sam" });
  const roomId = await stranger.createRoom({
    invite: [deployment.user.userId]
  });

  const device = await signInDevice(deployment);

  expect((await getOverview(device)).requests).toMatchObject([{ roomId }]);
});

describe("a request", () => {
  async function receiveRequest() {
    const deployment = await startTestDeployment();
    const { roomId } = await inviteAsStranger(deployment);
    return { deployment, roomId, device: await signInDevice(deployment) };
  }

  test("names its inviter", async () => {
    const { roomId, device } = await receiveRequest();

    expect((await getOverview(device)).requests).toEqual([
      {
        roomId,
        roomName: null,
        inviterId: "@sam:example.org",
        inviterName: "Sam",
        isDirect: true
      }
    ]);
  });

  test("becomes a direct chat on every device when it is accepted", async () => {
    const { deployment, roomId, device } = await receiveRequest();

    await device.session.invites.joinRoom(roomId);

    expect(await device.getThread(roomId)).toMatchObject({
      kind: "direct",
      title: "Sam"
    });
    expect(
      deployment.homeserver.findRequests({ method: "PUT", path: "/m.direct" })
    ).toMatchObject([{ body: { "@sam:example.org": [roomId] } }]);
  });

  test("stays when the homeserver refuses the join", async () => {
    const { deployment, roomId, device } = await receiveRequest();
    deployment.homeserver.faults.respond(JOIN_ROUTE, FORBIDDEN);

    await expect(device.session.invites.joinRoom(roomId)).rejects.toThrow(
      "refused"
    );

    expect((await getOverview(device)).requests).toHaveLength(1);
  });

  test("disappears when it is declined", async () => {
    const { roomId, device } = await receiveRequest();

    await device.session.invites.declineInvite(roomId);

    expect((await getOverview(device)).requests).toEqual([]);
    expect(await device.getInbox()).toEqual([]);
  });
});

describe("a tombstone", () => {
  async function upgradeGroup() {
    const deployment = await startTestDeployment();
    const admin = await deployment.createMatrixUser({
      username: "kim",
      displayName: "Kim"
    });
    const group = await createMatrixGroupChat({
      user: deployment.user,
      members: [admin],
      name: "Choir"
    });
    const device = await signInDevice(deployment);
    const replacementRoomId = await admin.createRoom({
      name: "Choir",
      preset: "public_chat"
    });
    await group
      .getMember("Kim")
      .sendState("m.room.tombstone", { replacement_room: replacementRoomId });
    await device.syncNow();
    return { deployment, group, device, replacementRoomId };
  }

  test("leads to a replacement that the user can join", async () => {
    const { group, device, replacementRoomId } = await upgradeGroup();
    const { invites } = device.session;

    await invites.joinRoom(
      (await invites.getReplacementRoomId(group.roomId)) ?? ""
    );

    expect(await device.getThread(replacementRoomId)).toMatchObject({
      title: "Choir"
    });
  });

  test("does not let its sender join the user to a room", async () => {
    const { deployment, device } = await upgradeGroup();

    const [portalId = ""] = await invitePortals(deployment, 1);
    await waitUntil(() => device.getThread(portalId));

    expect(deployment.homeserver.findRequests(JOIN_ROUTE)).toMatchObject([
      { path: expect.stringContaining(portalId) }
    ]);
  });

  test("moves replies from a duplicate portal to the one that replaces it", async () => {
    const deployment = await startTestDeployment();
    const oldChat = await deployment.bridges.signal.createDirectChat(MIRA);
    const newChat = await deployment.bridges.signal.createDirectChat(MIRA);
    await oldChat.contact.sendText("Hello");
    await oldChat.bot.sendState("m.room.tombstone", {
      replacement_room: newChat.roomId
    });

    const device = await signInDevice(deployment);

    expect((await device.getThread(oldChat.roomId)).replyRoute).toMatchObject({
      status: "ready",
      roomId: newChat.roomId
    });
  });
});
