import { RoomMember, type BridgeName, type FakeBridge } from "../bridges";
import { startTestDeployment } from "./test-deployment";
import { signInDevice } from "./test-device";

/** A signed-in device, and a running bot on which the user has no login. */
export async function prepareLogin(network: Exclude<BridgeName, "discord">) {
  const deployment = await startTestDeployment();
  const bridge = deployment.bridges[network];
  bridge.logins.loginsById.clear();
  await bridge.startBot();
  const device = await signInDevice(deployment);
  return {
    deployment,
    bridge,
    device,
    request: { botUserId: bridge.bot.userId, network }
  };
}

export function getManagementEvents({ bot, commands }: FakeBridge) {
  return new RoomMember(bot, commands.managementRoomId ?? "").getEvents();
}

/** What the user wrote in the management room, as the homeserver has it now. */
export async function getUserInputs(bridge: FakeBridge) {
  return (await getManagementEvents(bridge))
    .filter(
      event =>
        event.type === "m.room.message" && event.sender !== bridge.bot.userId
    )
    .map(event => event.content.body ?? "redacted");
}
