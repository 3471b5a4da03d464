import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { SYNAPSE_SERVER_NAME } from "../synapse";
import { BRIDGE_EXECUTABLE_PATH } from "./build-bridge";
import { networkEmulations, type EmulatedNetwork } from "./networks";

/**
 * `default` is the framework's default configuration. `recommended` adds encryption,
 * double puppeting, phone numbers in ghost profiles and message status events.
 */
export type BridgeConfiguration = "default" | "recommended";

export interface BridgeSettings {
  network: EmulatedNetwork;
  configuration: BridgeConfiguration;
  dataDirectory: string;
  port: number;
  homeserverUrl: string;
}

/** The framework fills each omitted key with its default. */
function buildDefaultConfig({ port, homeserverUrl }: BridgeSettings) {
  return {
    homeserver: { address: homeserverUrl, domain: SYNAPSE_SERVER_NAME },
    appservice: {
      address: `http://127.0.0.1:${port}`,
      hostname: "127.0.0.1",
      port
    },
    database: {
      type: "sqlite3-fk-wal",
      uri: "file:bridge.db?_txlock=immediate"
    },
    bridge: { permissions: { [SYNAPSE_SERVER_NAME]: "user" } },
    // The defaults of these keys are examples that name other hosts.
    double_puppet: { servers: {}, secrets: {} },
    logging: {
      min_level: "debug",
      writers: [{ type: "stdout", format: "pretty" }]
    }
  };
}

function buildRecommendedConfig(
  settings: BridgeSettings,
  doublePuppetToken: string
) {
  const defaults = buildDefaultConfig(settings);
  return {
    ...defaults,
    bridge: { ...defaults.bridge, phone_numbers_in_profile: true },
    matrix: { ghost_extra_profile_info: true, message_status_events: true },
    encryption: { allow: true, default: true, self_sign: true },
    double_puppet: {
      servers: {},
      secrets: { [SYNAPSE_SERVER_NAME]: `as_token:${doublePuppetToken}` }
    }
  };
}

function buildDoublePuppetRegistration(
  network: EmulatedNetwork,
  asToken: string
) {
  return {
    id: `double-puppet-${network}`,
    url: null,
    as_token: asToken,
    hs_token: createToken(),
    sender_localpart: `double-puppet-${network}`,
    rate_limited: false,
    namespaces: {
      users: [{ regex: `@.*:${SYNAPSE_SERVER_NAME}`, exclusive: false }]
    }
  };
}

function createToken(): string {
  return randomBytes(16).toString("hex");
}

/** Writes the bridge's files, and returns the paths of the registrations that Synapse must load. */
export async function writeBridgeFiles(
  settings: BridgeSettings
): Promise<string[]> {
  const { network, configuration, dataDirectory } = settings;
  const registrationPaths = [path.join(dataDirectory, "registration.yaml")];

  // JSON is a subset of YAML.
  async function writeJson(fileName: string, content: object): Promise<string> {
    const filePath = path.join(dataDirectory, fileName);
    await writeFile(filePath, JSON.stringify(content, null, 2));
    return filePath;
  }

  await mkdir(dataDirectory);
  await writeJson("network.json", networkEmulations[network].definition);
  if (configuration === "default") {
    await writeJson("config.yaml", buildDefaultConfig(settings));
  } else {
    const token = createToken();
    await writeJson("config.yaml", buildRecommendedConfig(settings, token));
    registrationPaths.push(
      await writeJson(
        "double-puppet.yaml",
        buildDoublePuppetRegistration(network, token)
      )
    );
  }
  await promisify(execFile)(
    BRIDGE_EXECUTABLE_PATH,
    ["--generate-registration"],
    { cwd: dataDirectory }
  );
  return registrationPaths;
}
