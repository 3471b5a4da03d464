export { createBridgeRegistration } from "./appservice";
export { LOGIN_INPUTS } from "./bot/login-flows";
export type { Chat, DirectChat, GroupChat } from "./chat";
export {
  bridgeDefinitions,
  OWN_PHONE_NUMBER,
  type BridgeDefinition,
  type BridgeName,
  type RemoteContact
} from "./definitions";
export {
  createDeployment,
  startDeployment,
  type Deployment
} from "./deployment";
export { startBridge, type DirectPortal, type FakeBridge } from "./fake-bridge";
export { createMatrixDirectChat, createMatrixGroupChat } from "./matrix-chats";
export type { MatrixUser, RoomEvent } from "./matrix-user";
export { RoomMember } from "./room-member";
