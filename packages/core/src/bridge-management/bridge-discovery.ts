import { z } from "zod";
import {
  getBridgeDefaults,
  getProtocolNetwork,
  listDefaultBotIds,
  readBridges,
  updateBridgeRecord,
  type Network
} from "../bridges";
import {
  buildClientPath,
  fetchProfile,
  fetchProvisioningUrls,
  getServerName,
  hasStatus,
  isRequestError,
  jsonObjectSchema,
  readString,
  sendProvisioningRequest,
  type JsonObject
} from "../matrix";
import { splitIntoBatches } from "../runtime";
import { parseBotUserId } from "./bot-id";
import { saveBotTrust } from "./bot-trust";
import type { BridgeDependencies } from "./dependencies";
import { BotIdError } from "./errors";
import { getWellKnownOrigin } from "./well-known-origin";

const CONCURRENT_REQUEST_COUNT = 3;

const whoamiSchema = z.object({
  bridge_bot: z.string(),
  command_prefix: z.string(),
  network: z.object({ network_id: z.string(), displayname: z.string() })
});

/** The network that a bot's default display name, "Signal bridge bot", gives. */
function readProfileNetwork(profile: JsonObject): Network | null {
  const name = /^(.+) bridge bot$/.exec(
    readString(profile, "displayname") ?? ""
  )?.[1];
  if (!name) return null;
  const protocolId =
    name === "Google Messages" ? "gmessages" : name.toLowerCase();
  return getProtocolNetwork(protocolId, name);
}

/** Looks for the bots with default names. The user directory omits them, so each profile is requested. */
export async function probeDefaultBots({
  store,
  client,
  userId
}: BridgeDependencies): Promise<void> {
  const bridges = await store.read(readBridges);
  const unknownBotIds = listDefaultBotIds(getServerName(userId)).filter(
    botUserId => !bridges.some(bridge => bridge.botUserId === botUserId)
  );
  const profiles: (JsonObject | null)[] = [];
  for (const batch of splitIntoBatches(
    unknownBotIds,
    CONCURRENT_REQUEST_COUNT
  )) {
    profiles.push(
      ...(await Promise.all(
        batch.map(botUserId => fetchProfile(client, botUserId))
      ))
    );
  }
  await store.write(async transaction => {
    for (const botUserId of unknownBotIds.filter(
      (_, index) => profiles[index]
    )) {
      const network = getBridgeDefaults(botUserId)?.network;
      await updateBridgeRecord(transaction, botUserId, { network });
    }
  });
}

async function identifyBridge(
  dependencies: BridgeDependencies,
  provisioningUrl: string
) {
  const { store, userId, signal } = dependencies;
  const { bridge_bot, command_prefix, network } = await sendProvisioningRequest(
    dependencies,
    provisioningUrl,
    { path: "/whoami", schema: whoamiSchema, signal }
  );
  if (
    bridge_bot === userId ||
    getServerName(bridge_bot) !== getServerName(userId)
  )
    return;
  await saveBotTrust(store, bridge_bot, {
    isTrusted: 1,
    network: getProtocolNetwork(network.network_id, network.displayname),
    commandPrefix: command_prefix,
    provisioningUrl
  });
}

/** Trusts the bridges in the optional well-known file. A missing file or an unreachable bridge is no error. */
export async function discoverListedBridges(
  dependencies: BridgeDependencies
): Promise<void> {
  const { store, userId, homeserver, logger, signal } = dependencies;
  function logRequestError(error: unknown): undefined {
    if (!isRequestError(error)) throw error;
    if (!hasStatus(error, 404) && !signal.aborted)
      logger.warn("bridges.wellKnownFailed", error);
  }

  const origin = getWellKnownOrigin(getServerName(userId), homeserver);
  const urls = await fetchProvisioningUrls(origin, signal).catch(
    logRequestError
  );
  if (!urls) return;
  const bridges = await store.read(readBridges);
  const allowedSchemePattern = origin.startsWith("https:")
    ? /^https:/
    : /^https?:/;
  await Promise.all(
    urls
      .filter(url => allowedSchemePattern.test(url))
      .filter(url => !bridges.some(bridge => bridge.provisioningUrl === url))
      .map(url => identifyBridge(dependencies, url).catch(logRequestError))
  );
}

/** Trusts the bot whose ID the user typed, and returns that ID. Rejects with `BotIdError` or a request error. */
export async function addBridge(
  { store, client, userId }: BridgeDependencies,
  text: string
): Promise<string> {
  const botUserId = parseBotUserId(text, userId);
  const profile = await client
    .sendRequest({
      method: "GET",
      path: buildClientPath`/profile/${botUserId}`,
      schema: jsonObjectSchema
    })
    .catch((error: unknown) => {
      if (hasStatus(error, 400, 404)) throw new BotIdError("notFound", text);
      // A server that hides profiles is one reason to add a bot by hand.
      if (hasStatus(error, 403)) return {};
      throw error;
    });
  await saveBotTrust(store, botUserId, {
    isTrusted: 1,
    network: readProfileNetwork(profile)
  });
  return botUserId;
}
