export { LOGIN_VALUES, type EmulatedNetwork } from "./networks";
export type { DeliveredEvent, RemoteChat } from "./remote-chat";
export {
  BRIDGE_SETUP_TIMEOUT_MS,
  startBridgedSynapse,
  type BridgedSynapse
} from "./start-bridged-synapse";
