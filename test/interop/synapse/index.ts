export { findFreePort } from "./process";
export { spawnServer, type ServerProcess } from "./server-process";
export {
  startSynapse,
  SYNAPSE_SERVER_NAME,
  type Synapse
} from "./start-synapse";
