export { findFreePort } from "./process";
export {
  startSynapse,
  SYNAPSE_SERVER_NAME,
  type Synapse,
  type SynapseOptions
} from "./start-synapse";
