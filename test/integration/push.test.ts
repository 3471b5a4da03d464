import { WAKE_MESSAGE } from "../../dev/FakePushChannel";
import type { Deployment } from "../bridges";
import type { PushGateway } from "../fakes/push-gateway";
import { clientPath, errorResponses } from "../homeserver";
import { startTestDeployment, waitUntil } from "../support";
import {
  signInHeadlessPhone,
  type HeadlessPhone
} from "../support/headless-phone";

let deployment: Deployment;
let phone: HeadlessPhone;
let gateway: PushGateway;

beforeEach(async () => {
  deployment = await startTestDeployment();
  phone = await signInHeadlessPhone(deployment);
  gateway = await phone.connectGateway();
});

async function fetchPushers() {
  return (await deployment.user.api.get(clientPath`/pushers`)).pushers;
}

function listRegisteredModes() {
  return (["sync", "unifiedpush"] as const).filter(
    mode => phone.channels[mode].isRegistered
  );
}

test("the default mode is the sync connection", () => {
  expect(listRegisteredModes()).toEqual(["sync"]);
});

test("nothing runs in the background without the notification permission", async () => {
  phone.notifications.permission = "denied";

  await phone.session.push.updateRegistration();

  expect(listRegisteredModes()).toEqual([]);
});

test("a push server without a gateway gets no pusher, and sync takes over", async () => {
  gateway.supportsMatrix = false;

  await phone.selectPushMode("unifiedpush");

  expect(await fetchPushers()).toEqual([]);
  expect(listRegisteredModes()).toContain("sync");
});

describe("with UnifiedPush", () => {
  beforeEach(() => phone.selectPushMode("unifiedpush"));

  test("the pusher sends only event IDs, to the endpoint's own server", async () => {
    expect(await fetchPushers()).toMatchObject([
      {
        pushkey: gateway.endpoint,
        data: {
          url: `${new URL(gateway.endpoint).origin}/_matrix/push/v1/notify`,
          format: "event_id_only"
        }
      }
    ]);
  });

  test("a push that starts the process syncs without a long-poll", async () => {
    const listTimeouts = () =>
      deployment.homeserver
        .findRequests({ path: "/sync" })
        .map(request => request.query.timeout);
    await phone.receivePush();
    const earlierCount = listTimeouts().length;

    await phone.restartApp();
    await phone.receivePush();
    await phone.receivePush();

    expect(new Set(listTimeouts().slice(earlierCount))).toEqual(new Set(["0"]));
  });

  test("a push that starts the process does not register again", async () => {
    await phone.stopProcess();
    const register = jest.spyOn(phone.channels.unifiedpush, "register");

    await phone.restartApp();
    await phone.receivePush();

    expect(register).not.toHaveBeenCalled();
  });

  test("revoking the permission removes the pusher and keeps the distributor", async () => {
    phone.notifications.permission = "denied";

    await phone.session.push.updateRegistration();

    expect(await fetchPushers()).toEqual([]);
    expect(listRegisteredModes()).toEqual(["unifiedpush"]);
  });

  describe("the fallback for a failing distributor", () => {
    beforeEach(() => {
      phone.channels.unifiedpush.isRefusing = true;
      return phone.session.push.updateRegistration();
    });

    test("resumes its long-poll after a reboot", async () => {
      await phone.restartApp();

      await phone.channels.sync.playScript(WAKE_MESSAGE);

      expect(phone.session.push.keepsConnection.getValue()).toBe(true);
    });

    test("stops when the distributor reports the same endpoint again", async () => {
      const { unifiedpush } = phone.channels;
      unifiedpush.isRefusing = false;

      await unifiedpush.playScript({
        kind: "endpoint",
        endpoint: gateway.endpoint
      });

      expect(listRegisteredModes()).toEqual(["unifiedpush"]);
    });
  });

  test("a new endpoint replaces the pusher from a cold start", async () => {
    const endpoint = `${gateway.endpoint}&renewed=1`;
    await phone.restartApp();

    await phone.channels.unifiedpush.playScript({ kind: "endpoint", endpoint });

    expect(await fetchPushers()).toMatchObject([{ pushkey: endpoint }]);
  });

  test("a change to sync while offline removes the pusher on reconnecting", async () => {
    phone.setConnected(false);
    await phone.selectPushMode("sync");

    phone.setConnected(true);

    await waitUntil(async () => expect(await fetchPushers()).toEqual([]));
    expect(listRegisteredModes()).toEqual(["sync"]);
  });

  test("signing out removes the pusher even if the logout fails", async () => {
    deployment.homeserver.faults.respond(
      { path: "/logout" },
      errorResponses.badGateway
    );

    await phone.manager.signOut();

    expect(await fetchPushers()).toEqual([]);
    expect(listRegisteredModes()).toEqual([]);
  });

  test("the self-test passes when its push arrives", async () => {
    expect(await phone.session.push.runSelfTest()).toEqual({
      passedSteps: [
        "permission",
        "distributor",
        "homeserver",
        "gateway",
        "pusher",
        "delivery"
      ],
      failedStep: null
    });
  });
});

test.each([
  ["permission", () => (phone.notifications.permission = "denied")],
  ["distributor", () => (phone.channels.unifiedpush.isRefusing = true)],
  ["homeserver", () => phone.setConnected(false)],
  ["gateway", () => (gateway.supportsMatrix = false)],
  [
    "pusher",
    () =>
      deployment.homeserver.faults.respond(
        { path: "/pushers/set", times: Infinity },
        errorResponses.internalError
      )
  ]
])("the self-test names a failing %s step", async (step, injectFailure) => {
  injectFailure();
  await phone.selectPushMode("unifiedpush");

  expect((await phone.session.push.runSelfTest()).failedStep).toBe(step);
});

test("the self-test names the delivery when its push does not arrive", async () => {
  jest.spyOn(phone.channels.unifiedpush, "playScript").mockResolvedValue();
  await phone.selectPushMode("unifiedpush");
  const onResult = jest.fn();

  void phone.session.push.runSelfTest().then(onResult);

  await phone.waitThroughBackoff(() =>
    expect(onResult).toHaveBeenCalledWith(
      expect.objectContaining({ failedStep: "delivery" })
    )
  );
});
