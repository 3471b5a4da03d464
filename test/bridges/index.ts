export { createBridgeRegistration } from "./appservice";
export { LOGIN_INPUTS } from "./bot/login-flows";
export type { Chat, DirectChat, GroupChat } from "./chat";
export type { BridgeSettings } from "./context";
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
  type Deployment,
  type DeploymentOptions
} from "./deployment";
export {
  startBridge,
  type DirectPortal,
  type FakeBridge,
  type GroupPortal
} from "./fake-bridge";
export type { ManagementRoom } from "./management-room";
export { createMatrixDirectChat, createMatrixGroupChat } from "./matrix-chats";
export type { MatrixUser, RoomEvent } from "./matrix-user";
export type { Portal } from "./portal";
export { RoomMember } from "./room-member";
