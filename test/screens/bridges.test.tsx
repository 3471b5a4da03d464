import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  createMatrixDirectChat,
  LOGIN_INPUTS,
  OWN_PHONE_NUMBER,
  type Deployment
} from "../bridges";
import { errorResponses } from "../homeserver";
import { MIRA, startTestDeployment } from "../support";
import { fillField, openTab, pressButton, renderSignedInApp } from "./support";
import {
  findInboxRow,
  findOwnMessage,
  findReplyChip,
  openThread,
  sendMessage
} from "./support/chat";

let deployment: Deployment;

beforeEach(async () => {
  deployment = await startTestDeployment();
});

function signIn() {
  return renderSignedInApp(deployment.homeserver, deployment.account);
}

async function startConnecting(bridgeName: "whatsapp" | "telegram") {
  const bridge = deployment.bridges[bridgeName];
  bridge.logins.loginsById.clear();
  await bridge.startBot();
  const platform = await signIn();
  await pressButton("Connect a network");
  await pressButton(bridge.definition.displayName);
  return platform;
}

describe("Connect network", () => {
  async function openCodeStep() {
    const platform = await startConnecting("telegram");
    await fillField("Phone number", OWN_PHONE_NUMBER);
    await pressButton("Continue");
    await screen.findByLabelText("Code");
    return platform;
  }

  test("offers a pairing code, which can be copied", async () => {
    const { clipboard } = await startConnecting("whatsapp");

    await pressButton("Use a pairing code");
    await fillField("Phone number", OWN_PHONE_NUMBER);
    await pressButton("Continue");
    await pressButton("Copy");

    expect(await clipboard.readText()).toBe("K7QM-4XPD");
  });

  test("hides the QR code while offline", async () => {
    const { connectivity } = await startConnecting("whatsapp");
    await screen.findByLabelText("QR code");

    act(() => connectivity.setValue(false));

    expect(screen.queryByLabelText("QR code")).toBeNull();
  });

  test("accepts a scanned code", async () => {
    await openCodeStep();

    await pressButton("Scan a code");
    fireEvent(
      await screen.findByTestId("code-scanner"),
      "codeScanned",
      LOGIN_INPUTS.code
    );
    await pressButton("Continue");

    expect(await screen.findByLabelText("Password")).toBeOnTheScreen();
  });

  test("asks for a password in a masked field, with a warning", async () => {
    await openCodeStep();

    await fillField("Code", LOGIN_INPUTS.code);
    await pressButton("Continue");

    expect(await screen.findByLabelText("Password")).toHaveProp(
      "secureTextEntry",
      true
    );
    expect(screen.getByText(/isn't encrypted/)).toBeOnTheScreen();
  });

  test("leads to the settings when the camera is refused", async () => {
    const platform = await openCodeStep();
    platform.refusedPermissions.add("camera");

    await pressButton("Scan a code");
    await pressButton("Open settings");

    await waitFor(() =>
      expect(platform.permissions.openSettings).toHaveBeenCalled()
    );
  });
});

describe("Bridges", () => {
  async function openConnectedBridge() {
    await deployment.bridges.signal.createDirectChat(MIRA);
    await deployment.bridges.signal.startBot();
    const platform = await signIn();
    // Before the first sync, the row would start a login.
    await findInboxRow("Mira");
    await openTab("Bridges");
    await pressButton("Signal");
    return platform;
  }

  test("offers Retry after a failed search", async () => {
    deployment.homeserver.faults.respond(
      { path: "/profile/@signalbot", times: Infinity },
      errorResponses.badGateway
    );
    await signIn();
    await pressButton("Connect a network");
    await screen.findByText("Couldn't search for bridges");

    deployment.homeserver.faults.clear();
    await pressButton("Retry");

    expect(
      await screen.findByRole("button", { name: "Signal" })
    ).toBeOnTheScreen();
  });

  test("explains why a bot on another server cannot be added", async () => {
    await signIn();
    await openTab("Bridges");
    await pressButton("Add a bridge");

    await fillField("Bot ID", "@signalbot:example.com");
    await pressButton("Add bridge");

    expect(
      await screen.findByText("The bot must be on your own server, example.org")
    ).toBeOnTheScreen();
  });

  test("copies the setting of a finding", async () => {
    const { clipboard } = await openConnectedBridge();

    await pressButton("Some failed deliveries go unreported");
    await pressButton("Copy");

    expect(await clipboard.readText()).toBe(
      "matrix:\n  message_status_events: true"
    );
  });

  test("logs out after a confirmation", async () => {
    await openConnectedBridge();

    await pressButton("Log out");
    await pressButton("Log out of Signal");

    expect(
      await screen.findByRole("button", { name: "Connect" })
    ).toBeOnTheScreen();
    expect(deployment.bridges.signal.logins.loginsById.size).toBe(0);
  });
});

describe("the inbox", () => {
  test("has a banner for a logged-out bridge beside Unverified, whose Reconnect starts a login", async () => {
    await deployment.bridges.signal.sendBridgeState("BAD_CREDENTIALS");
    await signIn();
    await screen.findByText("Unverified");
    await screen.findByText("Signal is disconnected");

    await pressButton("Reconnect");

    expect(await screen.findByLabelText("QR code")).toBeOnTheScreen();
  });

  test("shows the progress of the join queue", async () => {
    for (const name of ["Jo", "Kim"])
      await deployment.bridges.signal.createDirectChat(
        { name },
        { acceptInvite: false }
      );
    deployment.homeserver.faults.respond(
      { path: "/join/" },
      errorResponses.rateLimited(60_000)
    );

    await signIn();

    expect(await screen.findByText("Joining 1 of 2 chats")).toBeOnTheScreen();
  });

  test("leads to a request, which opens when it is accepted", async () => {
    const contact = await deployment.createMatrixUser({ username: "sam" });
    await createMatrixDirectChat({
      user: deployment.user,
      contact,
      acceptInvite: false
    });
    await signIn();

    await pressButton("Requests, 1");
    await pressButton("Accept");

    expect(await findReplyChip("Matrix · Auto")).toBeOnTheScreen();
  });
});

describe("a thread", () => {
  async function openChat() {
    const chat = await deployment.bridges.whatsapp.createDirectChat(MIRA);
    await signIn();
    await openThread("Mira");
    return chat;
  }

  test("shows why a message was not delivered, and sends it again", async () => {
    const chat = await openChat();
    await sendMessage("Friday works");
    await chat.sendDeliveryError(
      (await chat.waitForUserText("Friday works")).event_id,
      "Server error 479"
    );
    await screen.findByText("Server error 479");

    await pressButton("Retry");

    await findOwnMessage("Friday works", "Sent");
    expect(await chat.getUserTexts()).toEqual(["Friday works", "Friday works"]);
  });

  test("keeps text that the bridge would take as a command", async () => {
    const chat = await openChat();

    await sendMessage("!wait for me");
    await pressButton("Edit message");

    expect(await screen.findByLabelText("Message")).toHaveDisplayValue(
      "!wait for me"
    );
    expect(await chat.getUserTexts()).toEqual([]);
  });

  test("offers Reconnect in the reply sheet", async () => {
    await deployment.bridges.whatsapp.sendBridgeState("BAD_CREDENTIALS");
    await openChat();

    await pressButton(/^Reply network/);
    await pressButton("Reconnect");

    expect(await screen.findByLabelText("QR code")).toBeOnTheScreen();
  });
});
