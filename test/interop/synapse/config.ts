import { randomBytes } from "node:crypto";
import path from "node:path";
import type {
  AppserviceRegistration,
  JsonObject
} from "../../homeserver/types";

const highRateLimit = { per_second: 1000, burst_count: 1000 };

interface SynapseConfigOptions {
  serverName: string;
  port: number;
  dataDirectory: string;
  appserviceConfigFiles: string[];
}

/** A homeserver that listens on loopback only and contacts no other host. */
export function buildSynapseConfig({
  serverName,
  port,
  dataDirectory,
  appserviceConfigFiles
}: SynapseConfigOptions): JsonObject {
  return {
    server_name: serverName,
    public_baseurl: `http://127.0.0.1:${port}/`,
    listeners: [
      {
        port,
        bind_addresses: ["127.0.0.1"],
        type: "http",
        tls: false,
        resources: [{ names: ["client", "openid"] }]
      }
    ],
    database: {
      name: "sqlite3",
      args: { database: path.join(dataDirectory, "homeserver.db") }
    },
    media_store_path: path.join(dataDirectory, "media"),
    signing_key: `ed25519 a_test ${randomBytes(32).toString("base64")}`,
    macaroon_secret_key: randomBytes(32).toString("hex"),
    report_stats: false,
    // Omitting these two keys selects matrix.org and allows every domain.
    trusted_key_servers: [],
    federation_domain_whitelist: [],
    federation_sender_instances: [],
    url_preview_enabled: false,
    ip_range_whitelist: ["127.0.0.1"],
    presence: { enabled: false },
    enable_registration: true,
    enable_registration_without_verification: true,
    bcrypt_rounds: 4,
    caches: { sync_response_cache_duration: 0 },
    app_service_config_files: appserviceConfigFiles,
    rc_message: highRateLimit,
    rc_registration: highRateLimit,
    rc_room_creation: highRateLimit,
    rc_joins_per_room: highRateLimit,
    rc_profile: highRateLimit,
    rc_login: {
      address: highRateLimit,
      account: highRateLimit,
      failed_attempts: highRateLimit
    },
    rc_joins: { local: highRateLimit, remote: highRateLimit },
    rc_invites: {
      per_room: highRateLimit,
      per_user: highRateLimit,
      per_issuer: highRateLimit
    }
  };
}

export function buildAppserviceConfig(
  registration: AppserviceRegistration
): JsonObject {
  return {
    id: registration.id,
    // The fake bridges read events with /sync, so Synapse pushes no transactions.
    url: null,
    as_token: registration.asToken,
    hs_token: randomBytes(16).toString("hex"),
    sender_localpart: registration.senderLocalpart,
    rate_limited: false,
    namespaces: { users: registration.userNamespaces }
  };
}
