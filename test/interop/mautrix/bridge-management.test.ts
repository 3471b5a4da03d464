import { randomUUID } from "node:crypto";
import { RoomMember } from "../../bridges";
import { signIn } from "../../contract/test-client";
import {
  startFaultProxy,
  type Account,
  type FaultProxy
} from "../../homeserver";
import { MIRA, registerCleanup, signInDevice, waitUntil } from "../../support";
import {
  answerLoginField,
  findBridge,
  startLogin,
  waitForBridge,
  waitForLoginStep,
  waitForSetupStatuses
} from "../../support/bridge-actions";
import {
  BRIDGE_SETUP_TIMEOUT_MS,
  LOGIN_VALUES,
  startBridgedSynapse,
  type BridgedSynapse
} from ".";

type TestedNetwork = "whatsapp" | "telegram";

/** Leaves, from another client, the first room to which the app has sent an event. */
async function leaveFirstRoom(
  { baseUrl, findRequests }: FaultProxy,
  account: Account
) {
  const [, roomId = ""] =
    /rooms\/([^/]+)/.exec(findRequests({ path: "/send/" })[0]?.path ?? "") ??
    [];
  await new RoomMember(await signIn(baseUrl, account), roomId).leave();
}

describe.each(["default", "recommended"] as const)(
  "with the %s configuration",
  configuration => {
    let servers: BridgedSynapse<TestedNetwork>;

    beforeAll(async () => {
      servers = await startBridgedSynapse({
        whatsapp: configuration,
        telegram: configuration
      });
    }, BRIDGE_SETUP_TIMEOUT_MS);

    afterAll(() => servers?.close());

    /** Signs in a new Matrix user through a proxy that records the app's requests. */
    async function signInNewUser(network: TestedNetwork) {
      const account = { username: randomUUID(), password: randomUUID() };
      const userId = await servers.synapse.registerUser(account);
      const proxy = await startFaultProxy(servers.synapse.internalUrl);
      registerCleanup(() => proxy.close());
      const bridge = servers.bridges[network];
      return {
        bridge,
        proxy,
        account,
        botUserId: bridge.botUserId,
        request: { botUserId: bridge.botUserId, network },
        remoteAccount: await bridge.createAccount(userId),
        device: await signInDevice({ homeserver: proxy, account })
      };
    }

    async function connectWithChat() {
      const setup = await signInNewUser("whatsapp");
      const attempt = startLogin(setup.device, setup.request);
      await setup.remoteAccount.confirmLogin();
      await waitForLoginStep(attempt, { kind: "connected" });
      const chat = await setup.remoteAccount.createDirectChat(MIRA);
      await waitUntil(async () =>
        expect(await setup.device.getThread(chat.roomId)).toMatchObject({
          title: "Mira"
        })
      );
      return { ...setup, chat };
    }

    test("both bots are found by their profiles", async () => {
      const { device } = await signInNewUser("whatsapp");

      await device.session.bridges.discoverBridges();

      expect(await device.session.bridges.listBridges()).toMatchObject([
        { network: "whatsapp", state: "found" },
        { network: "telegram", state: "found" }
      ]);
    });

    test("a bridge in the well-known file identifies itself", async () => {
      const { bridge, proxy, device, botUserId } =
        await signInNewUser("whatsapp");
      const { provisioningUrl } = bridge;
      proxy.faults.respond(
        { path: "/.well-known/matrix/mautrix", times: Infinity },
        { status: 200, body: { "fi.mau.bridges": [provisioningUrl] } }
      );

      await device.session.bridges.discoverBridges();

      expect(await findBridge(device, botUserId)).toMatchObject({
        provisioningUrl,
        commandPrefix: "!wa"
      });
    });

    test("a QR login follows a refresh and connects", async () => {
      const { device, request, remoteAccount, botUserId } =
        await signInNewUser("whatsapp");
      const attempt = startLogin(device, request);
      const payload = `2@${"Qm9v".repeat(40)}`;

      await remoteAccount.refreshLoginCode(payload);
      await waitForLoginStep(attempt, { kind: "qrCode", value: payload });
      await remoteAccount.confirmLogin();

      await waitForLoginStep(attempt, { kind: "connected" });
      expect(await findBridge(device, botUserId)).toMatchObject({
        state: "connected",
        logins: [{ loginId: remoteAccount.loginId }]
      });
    });

    test("a QR login changes to a pairing code, which times out", async () => {
      const { device, request, remoteAccount } =
        await signInNewUser("whatsapp");
      const attempt = startLogin(device, request);
      await waitForLoginStep(attempt, { kind: "qrCode" });

      attempt.selectFlow("phone");
      await answerLoginField(attempt, "Phone number", "+49 155 5000 0009");
      await waitForLoginStep(attempt, {
        kind: "pairingCode",
        value: "ABCD-EFGH"
      });
      await remoteAccount.timeOutLogin();

      await waitForLoginStep(attempt, { kind: "expired" });
    });

    test("a login with a code and a password connects, and redacts both", async () => {
      const { device, request, proxy } = await signInNewUser("telegram");
      const attempt = startLogin(device, request);

      await answerLoginField(attempt, "Phone number", "+4915550000009");
      await answerLoginField(attempt, "Code", LOGIN_VALUES.telegramCode);
      await answerLoginField(
        attempt,
        "Password",
        LOGIN_VALUES.telegramPassword
      );

      await waitForLoginStep(attempt, { kind: "connected" });
      await waitUntil(() =>
        expect(proxy.findRequests({ path: "/redact/" })).toHaveLength(2)
      );
    });

    test("a new portal is the only room in the inbox, and carries messages both ways", async () => {
      const { device, remoteAccount, chat } = await connectWithChat();

      await chat.sendMessage("Dinner?");
      await waitUntil(async () =>
        expect(await device.getTexts(chat.roomId)).toEqual(["Dinner?"])
      );
      await device.sendReply(chat.roomId, "Friday works");

      await waitUntil(async () =>
        expect(await remoteAccount.listDeliveredEvents()).toMatchObject([
          { content: { body: "Friday works" } }
        ])
      );
      expect(await device.getInbox()).toMatchObject([
        { title: "Mira", networks: ["whatsapp"] }
      ]);
    });

    test("a failed delivery is marked with its reason, and Retry delivers it", async () => {
      const { device, remoteAccount, chat } = await connectWithChat();
      await remoteAccount.failNextDelivery({
        message: "Server error 479",
        isCertain: true
      });
      await device.sendReply(chat.roomId, "Friday works");
      const eventId = await waitUntil(async () => {
        const messages = await device.getMessages(chat.roomId);
        expect(messages).toMatchObject([{ sendState: "undelivered" }]);
        return messages[0]?.eventId ?? "";
      });
      expect(
        await device.session.bridges.getDeliveryFailure(eventId)
      ).toMatchObject({ reason: "Server error 479" });

      await device.session.outbox.resendMessage(eventId);

      await waitUntil(async () =>
        expect(await remoteAccount.listDeliveredEvents()).toMatchObject([
          { content: { body: "Friday works" } }
        ])
      );
    });

    test("a login that the network ended is an error until it is reconnected", async () => {
      const { device, request, remoteAccount, botUserId } =
        await connectWithChat();
      await remoteAccount.setConnectionState({
        state_event: "BAD_CREDENTIALS",
        message: "Logged out"
      });
      await waitForBridge(device, botUserId, {
        state: "error",
        lastError: "Logged out"
      });

      startLogin(device, request);
      await remoteAccount.confirmLogin();

      await waitForBridge(device, botUserId, {
        state: "connected",
        lastError: null
      });
    });

    test("a later management room works, and is encrypted if the portals are", async () => {
      const { device, request, proxy, account } = await connectWithChat();
      await leaveFirstRoom(proxy, account);
      await device.syncNow();

      const attempt = startLogin(device, request);

      await waitForLoginStep(attempt, { kind: "connected" });
      expect(attempt.progress.getValue().isEncrypted).toBe(
        configuration === "recommended"
      );
    });

    test("a logout blocks replies", async () => {
      const { device, remoteAccount, chat, botUserId } =
        await connectWithChat();

      await device.session.bridges.logOut(botUserId, remoteAccount.loginId);
      await device.session.bridges.refreshStatus(botUserId, 0);

      expect(await findBridge(device, botUserId)).toMatchObject({
        state: "found"
      });
      expect((await device.getThread(chat.roomId)).replyRoute.status).toBe(
        "blocked"
      );
    });

    test("the setup check reports the configuration", async () => {
      const { device, botUserId } = await connectWithChat();
      const status = configuration === "default" ? "off" : "on";

      await waitForSetupStatuses(device, botUserId, {
        doublePuppeting: status,
        phoneNumbers: status,
        encryption: status,
        deliveryStatus: status
      });
    });
  }
);
