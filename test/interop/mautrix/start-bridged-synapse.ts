import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { findFreePort, startSynapse, type Synapse } from "../synapse";
import { buildBridge } from "./build-bridge";
import { writeBridgeFiles, type BridgeConfiguration } from "./config";
import { MautrixBridge } from "./mautrix-bridge";
import type { EmulatedNetwork } from "./networks";

/** For the hook that calls `startBridgedSynapse`: the first call downloads and compiles the framework. */
export const BRIDGE_SETUP_TIMEOUT_MS = 900_000;

export interface BridgedSynapse<Network extends EmulatedNetwork> {
  synapse: Synapse;
  bridges: Record<Network, MautrixBridge>;
  /** Stops all processes and deletes their data. */
  close(): Promise<void>;
}

/** Starts Synapse and one real mautrix bridge for each key of `configurations`. */
export async function startBridgedSynapse<Network extends EmulatedNetwork>(
  configurations: Record<Network, BridgeConfiguration>
): Promise<BridgedSynapse<Network>> {
  await buildBridge();

  const rootDirectory = await mkdtemp(path.join(tmpdir(), "sheaf-mautrix-"));
  const bridges = {} as Record<Network, MautrixBridge>;
  let synapse: Synapse | undefined;

  async function closeServers() {
    await Promise.all(
      Object.values<MautrixBridge>(bridges).map(bridge => bridge.stop())
    );
    await synapse?.close();
    await rm(rootDirectory, { recursive: true, force: true });
  }

  try {
    const networks = Object.keys(configurations) as Network[];
    const synapsePort = await findFreePort();
    const appserviceConfigFiles: string[] = [];
    for (const network of networks) {
      const settings = {
        network,
        configuration: configurations[network],
        dataDirectory: path.join(rootDirectory, network),
        port: await findFreePort(),
        homeserverUrl: `http://127.0.0.1:${synapsePort}`
      };
      appserviceConfigFiles.push(...(await writeBridgeFiles(settings)));
      bridges[network] = new MautrixBridge(settings);
    }
    synapse = await startSynapse({ port: synapsePort, appserviceConfigFiles });
    for (const network of networks) await bridges[network].start();
    return { synapse, bridges, close: closeServers };
  } catch (error) {
    await closeServers();
    throw error;
  }
}
