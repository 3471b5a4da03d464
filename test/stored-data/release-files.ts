import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { openSynchronousDatabase } from "../fakes/node-databases";
import type { TestPlatform } from "../fakes/test-platform";
import type { ClientEvent } from "../homeserver";

export const DATABASE_NAME = "sheaf.db";
export const CRYPTO_STORE_NAME = "sheaf-crypto.db";

const RELEASES_DIRECTORY = path.join(__dirname, "releases");
const DEVICE_FILE_NAME = "device.json";

/** What a device stores outside its two SQLite files. */
interface DeviceFile {
  settings: Record<string, string>;
  /** Without their values, which neither unencrypted files nor an offline device need. */
  secretNames: string[];
  base64FilesByUri: Record<string, string>;
  /** An event whose room key is in the crypto store. */
  encryptedEvent: ClientEvent;
}

export function listReleaseVersions(): string[] {
  return readdirSync(RELEASES_DIRECTORY);
}

/** The session on `platform` must be closed. Fails if `version` is already saved. */
export function saveRelease(
  version: string,
  platform: TestPlatform,
  encryptedEvent: ClientEvent
): void {
  const outputDirectory = path.join(RELEASES_DIRECTORY, version);
  mkdirSync(outputDirectory);
  for (const name of [DATABASE_NAME, CRYPTO_STORE_NAME]) {
    const filePath = path.join(platform.dataDirectory, name);
    const database = openSynchronousDatabase(filePath);
    database.execute("PRAGMA wal_checkpoint(TRUNCATE)");
    database.close();
    writeFileSync(
      path.join(outputDirectory, `${name}.gz`),
      gzipSync(readFileSync(filePath))
    );
  }
  const deviceFile: DeviceFile = {
    settings: Object.fromEntries(platform.settings),
    secretNames: [...platform.secretStore.secrets.keys()],
    base64FilesByUri: Object.fromEntries(
      [...platform.mediaStore.files].map(([uri, content]) => [
        uri,
        content.toString("base64")
      ])
    ),
    encryptedEvent
  };
  writeFileSync(
    path.join(outputDirectory, DEVICE_FILE_NAME),
    JSON.stringify(deviceFile, null, 2)
  );
}

export function readDeviceFile(version: string): DeviceFile {
  const filePath = path.join(RELEASES_DIRECTORY, version, DEVICE_FILE_NAME);
  return JSON.parse(readFileSync(filePath, "utf8")) as DeviceFile;
}

/** Copies the data that `version` wrote to the empty `platform`. */
export function restoreRelease(version: string, platform: TestPlatform): void {
  for (const name of [DATABASE_NAME, CRYPTO_STORE_NAME]) {
    const archivePath = path.join(RELEASES_DIRECTORY, version, `${name}.gz`);
    writeFileSync(
      path.join(platform.dataDirectory, name),
      gunzipSync(readFileSync(archivePath))
    );
  }
  const { settings, secretNames, base64FilesByUri } = readDeviceFile(version);
  for (const [key, value] of Object.entries(settings))
    platform.settings.set(key, value);
  for (const name of secretNames)
    platform.secretStore.secrets.set(name, "unused");
  for (const [uri, content] of Object.entries(base64FilesByUri))
    platform.mediaStore.files.set(uri, Buffer.from(content, "base64"));
}
