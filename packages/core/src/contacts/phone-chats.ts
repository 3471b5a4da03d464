import {
  readBridges,
  ROOM_BRIDGE_STATE_SQL,
  type Bridge,
  type Network
} from "../bridges";
import { selectValues, type Reader } from "../storage";
import { applyPhoneNumbers } from "../threads";
import type { ContactDependencies } from "./dependencies";
import { NewChatError } from "./errors";
import {
  isNotFoundReply,
  parseResolvedRemoteId,
  parseStartedRoomId
} from "./lookup-replies";
import { waitForRoom } from "./wait-for-room";

const PHONE_NETWORKS: Network[] = [
  "whatsapp",
  "signal",
  "telegram",
  "gmessages",
  "sms"
];

function findConnectedLogin({ logins }: Bridge) {
  return logins.find(login => login.state === "connected");
}

export async function readPhoneBridges(reader: Reader): Promise<Bridge[]> {
  return (await readBridges(reader)).filter(
    bridge =>
      PHONE_NETWORKS.includes(bridge.network) &&
      bridge.isResponding &&
      (bridge.state === "connected" || findConnectedLogin(bridge))
  );
}

async function runPhoneCommand(
  { store, bridges }: ContactDependencies,
  botUserId: string,
  command: string,
  phone: string
) {
  const bridge = (await store.read(readPhoneBridges)).find(
    candidate => candidate.botUserId === botUserId
  );
  if (!bridge) throw new NewChatError("bridgeNotConnected", phone);
  // Of several logins, the bridge's default may be a disconnected one.
  const login = bridge.logins.length > 1 && findConnectedLogin(bridge);
  return bridges.runCommand(
    botUserId,
    login ? `${command} ${login.loginId} ${phone}` : `${command} ${phone}`
  );
}

async function createPortal(
  dependencies: ContactDependencies,
  botUserId: string,
  phone: string
): Promise<string> {
  const reply = await runPhoneCommand(
    dependencies,
    botUserId,
    "start-chat",
    phone
  );
  const roomId = parseStartedRoomId(reply);
  if (!roomId)
    throw new NewChatError(
      isNotFoundReply(reply) ? "notFound" : "bridgeRefused",
      phone
    );

  // The reply quotes a remote party's name, so the room counts only if the bot also invited the user to it.
  await waitForRoom(
    dependencies,
    roomId,
    "? IN (botUserId, (SELECT sender FROM members WHERE roomId = rooms.roomId AND userId = ?))",
    [botUserId, dependencies.userId]
  );
  await dependencies.invites.joinRoom(roomId);
  await waitForRoom(dependencies, roomId, "kind = 'direct' AND botUserId = ?", [
    botUserId
  ]);
  await dependencies.store.write(transaction =>
    applyPhoneNumbers(transaction, [{ roomId, source: "lookup", phone }])
  );
  return roomId;
}

export async function startPhoneChat(
  dependencies: ContactDependencies,
  botUserId: string,
  phone: string
): Promise<string> {
  const [existingRoomId] = await dependencies.store.read(reader =>
    selectValues<string>(
      reader,
      `SELECT roomId FROM identities CROSS JOIN rooms USING (roomId)
       WHERE normalizedPhone = ? AND botUserId = ? AND membership = 'join'
         AND ${ROOM_BRIDGE_STATE_SQL} = 'connected'
       ORDER BY lastEventTs DESC`,
      [phone, botUserId]
    )
  );
  return existingRoomId ?? createPortal(dependencies, botUserId, phone);
}

export async function lookUpPhoneNumber(
  dependencies: ContactDependencies,
  botUserId: string,
  phone: string
): Promise<string | null> {
  const reply = await runPhoneCommand(
    dependencies,
    botUserId,
    "resolve-identifier",
    phone
  );
  if (isNotFoundReply(reply)) return null;
  const remoteId = parseResolvedRemoteId(reply);
  if (!remoteId) throw new NewChatError("bridgeRefused", phone);

  return dependencies.store.write(async transaction => {
    const roomIds = await selectValues<string>(
      transaction,
      "SELECT roomId FROM identities WHERE contactKey = ?",
      [`${botUserId} ${remoteId}`]
    );
    await applyPhoneNumbers(
      transaction,
      roomIds.map(roomId => ({ roomId, source: "lookup", phone }))
    );
    return roomIds[0] ?? null;
  });
}
