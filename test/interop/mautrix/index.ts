export type { BridgeConfiguration } from "./config";
export type { MautrixBridge } from "./mautrix-bridge";
export { LOGIN_VALUES, type EmulatedNetwork, type Person } from "./networks";
export type {
  ConnectionState,
  DeliveryFailure,
  RemoteAccount
} from "./remote-account";
export type { DeliveredEvent, RemoteChat, RemoteUser } from "./remote-chat";
export {
  BRIDGE_SETUP_TIMEOUT_MS,
  startBridgedSynapse,
  type BridgedSynapse
} from "./start-bridged-synapse";
