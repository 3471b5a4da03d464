import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { ApiClient, clientPath } from "../../homeserver/api-client";
import type {
  Account,
  AppserviceRegistration,
  JsonObject,
  TestHomeserver
} from "../../homeserver/types";
import { buildAppserviceConfig, buildSynapseConfig } from "./config";
import { assertSynapseInstalled, findFreePort, spawnSynapse } from "./process";

export const SYNAPSE_SERVER_NAME = "localhost";

interface SynapseOptions {
  /** Defaults to an ephemeral port. */
  port?: number;
  appservices?: AppserviceRegistration[];
  /** Absolute paths of registration files that real bridges generated. */
  appserviceConfigFiles?: string[];
}

export interface Synapse extends TestHomeserver {
  logPath: string;
  /** Ends the process and keeps the data, which `close` deletes. */
  stop(): Promise<void>;
  /** Starts again on the same port and data, stopping first if it is running. */
  restart(): Promise<void>;
}

/** Writes JSON, which is a subset of YAML, and returns the file's path. */
async function writeConfigFile(
  directory: string,
  name: string,
  config: JsonObject
): Promise<string> {
  const filePath = path.join(directory, `${name}.yaml`);
  await writeFile(filePath, JSON.stringify(config, null, 2));
  return filePath;
}

async function registerUser(
  baseUrl: string,
  { username, password, displayName }: Account
): Promise<string> {
  const session = await new ApiClient({ baseUrl }).post<{
    user_id: string;
    access_token: string;
  }>(clientPath`/register`, {
    username,
    password,
    auth: { type: "m.login.dummy" }
  });
  const api = new ApiClient({ baseUrl, accessToken: session.access_token });
  if (displayName) {
    await api.put(clientPath`/profile/${session.user_id}/displayname`, {
      displayname: displayName
    });
  }
  await api.post(clientPath`/logout`);
  return session.user_id;
}

export async function startSynapse(
  options: SynapseOptions = {}
): Promise<Synapse> {
  const { appservices = [], appserviceConfigFiles = [] } = options;
  await assertSynapseInstalled();

  const port = options.port ?? (await findFreePort());
  const baseUrl = `http://127.0.0.1:${port}`;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "sheaf-synapse-"));
  const logPath = path.join(dataDirectory, "homeserver.log");
  const generatedFiles = await Promise.all(
    appservices.map(registration =>
      writeConfigFile(
        dataDirectory,
        `appservice-${registration.id}`,
        buildAppserviceConfig(registration)
      )
    )
  );
  const configPath = await writeConfigFile(
    dataDirectory,
    "homeserver",
    buildSynapseConfig({
      serverName: SYNAPSE_SERVER_NAME,
      port,
      dataDirectory,
      appserviceConfigFiles: [...generatedFiles, ...appserviceConfigFiles]
    })
  );

  const closeController = new AbortController();
  let synapseProcess = await spawnSynapse({ configPath, logPath, baseUrl });
  return {
    serverName: SYNAPSE_SERVER_NAME,
    baseUrl,
    internalUrl: baseUrl,
    logPath,
    registerUser: account => registerUser(baseUrl, account),
    stop: () => synapseProcess.stop(),
    async restart() {
      await synapseProcess.stop();
      synapseProcess = await spawnSynapse({ configPath, logPath, baseUrl });
    },
    closeSignal: closeController.signal,
    async close() {
      closeController.abort();
      await synapseProcess.stop();
      await rm(dataDirectory, { recursive: true, force: true });
    }
  };
}
