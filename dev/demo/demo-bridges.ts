import { setTimeout as sleep } from "node:timers/promises";
import {
  bridgeDefinitions,
  createBridgeRegistration,
  startBridge,
  type BridgeDefinition,
  type Deployment,
  type FakeBridge
} from "../../test/bridges";
import { bridgeOutage } from "./data/account";
import { resolveTimestamp } from "./relative-time";

/** How long the demo's user takes to scan or enter a code in the network's own app. */
const CODE_CONFIRMATION_DELAY_MS = 8000;

/** Has no chats, so that its `connecting` state blocks no reply. */
const slackDefinition: BridgeDefinition = {
  ...bridgeDefinitions.discord,
  id: "slack",
  displayName: "Slack",
  commandPrefix: "!slack",
  protocolId: "slack"
};

export const slackRegistration = createBridgeRegistration(slackDefinition);

/** Puts a bridge in each state, and makes every bot answer commands. */
export async function seedBridges(
  { homeserver, user, bridges }: Deployment,
  now: number
): Promise<FakeBridge[]> {
  const { bridge, start, ...details } = bridgeOutage;
  await bridges[bridge].sendBridgeState("BAD_CREDENTIALS", {
    ...details,
    timestamp: resolveTimestamp(start, now)
  });

  const slack = await startBridge({
    homeserver,
    user,
    definition: slackDefinition,
    settings: {}
  });
  await slack.sendBridgeState("TRANSIENT_DISCONNECT", {
    message: "Reconnecting to Slack"
  });

  bridges.discord.logins.loginsById.clear();

  // The app would encrypt a new room, since Signal has an encrypted chat, and the fake bots read only plain text.
  await bridges.signal.getManagementRoom();

  const allBridges = [...Object.values(bridges), slack];
  await Promise.all(allBridges.map(fakeBridge => fakeBridge.startBot()));
  return allBridges;
}

/** Completes each login that waits for the network's own app. */
export function startLoginConfirmations(
  bridges: FakeBridge[],
  closeSignal: AbortSignal
): void {
  for (const { logins, bot } of bridges) {
    logins.onCodeDisplayed = login => {
      sleep(CODE_CONFIRMATION_DELAY_MS, undefined, { signal: closeSignal })
        .then(() =>
          logins.pendingLogin === login ? login.completeStep() : undefined
        )
        .catch((error: unknown) => {
          if (!closeSignal.aborted)
            console.error(`The login at ${bot.userId} failed`, error);
        });
    };
  }
}
