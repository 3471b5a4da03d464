import { readBridges, type Network } from "../bridges";
import { getServerName } from "../matrix";
import { selectValues, type Reader } from "../storage";

export type SetupTopic =
  | "doublePuppeting"
  | "phoneNumbers"
  | "encryption"
  | "deliveryStatus"
  | "joinRate";

export interface SetupFinding {
  topic: SetupTopic;
  /** `unknown` until the app has seen evidence either way. */
  status: "on" | "off" | "unknown";
  /** Whose configuration file holds the setting. */
  owner: "bridge" | "homeserver";
  /** The YAML that turns it on. */
  setting: string;
}

interface SetupCheck extends Pick<SetupFinding, "topic" | "owner"> {
  /** Selects 1 for on and 0 for off, and nothing or NULL without evidence. It can read `bot_rooms`. */
  evidenceSql: string;
  getSetting(serverName: string): string;
}

const NETWORKS_WITH_PHONE_NUMBERS: Network[] = [
  "whatsapp",
  "signal",
  "telegram",
  "gmessages",
  "sms"
];

/** Recent chats show the current configuration, and keep the queries short. */
const RECENT_PORTALS_SQL = `(
  SELECT roomId FROM bot_rooms WHERE kind IN ('direct', 'group') ORDER BY lastEventTs DESC LIMIT 20)`;

const SETUP_CHECKS: SetupCheck[] = [
  {
    topic: "doublePuppeting",
    owner: "bridge",
    // The bridge marks what it sends as the user. Otherwise the user joins, or an own ghost writes.
    evidenceSql: `
      SELECT instr(content, '"fi.mau.double_puppet_source":') > 0 AS isMarked
      FROM events, account WHERE roomId IN ${RECENT_PORTALS_SQL} AND (
        (sender = userId AND isMarked)
        OR (kind IS NOT NULL AND sender IN (SELECT userId FROM own_ghosts))
        OR (sender = userId AND type = 'm.room.member'
          AND NOT EXISTS (SELECT 1 FROM gaps WHERE roomId = events.roomId)
          AND NOT EXISTS (SELECT 1 FROM events AS earlier
            WHERE roomId = events.roomId AND sender = userId AND position < events.position)))
      ORDER BY ts DESC, position DESC LIMIT 1`,
    getSetting: serverName =>
      `double_puppet:\n  secrets:\n    "${serverName}": "as_token:TOKEN"`
  },
  {
    topic: "phoneNumbers",
    owner: "bridge",
    evidenceSql: `
      SELECT min(normalizedPhone IS NOT NULL) OR max(EXISTS (
        SELECT 1 FROM phone_numbers WHERE roomId = identities.roomId AND source = 'profile'))
      FROM bot_rooms JOIN identities USING (roomId) WHERE profileFetchedTs > 0`,
    getSetting: () =>
      "bridge:\n  phone_numbers_in_profile: true\nmatrix:\n  ghost_extra_profile_info: true"
  },
  {
    topic: "encryption",
    owner: "bridge",
    evidenceSql: `
      SELECT encrypted FROM bot_rooms WHERE kind IN ('direct', 'group')
      ORDER BY createdTs DESC LIMIT 1`,
    getSetting: () =>
      "encryption:\n  allow: true\n  default: true\n  self_sign: true"
  },
  {
    topic: "deliveryStatus",
    owner: "bridge",
    // The bot reports the status of commands too, so one answered command is evidence.
    evidenceSql: `
      SELECT max(EXISTS (
        SELECT 1 FROM events WHERE roomId = bot_rooms.roomId AND sender = botUserId
          AND type = 'com.beeper.message_send_status'))
      FROM bot_rooms JOIN bridges USING (botUserId)
      WHERE kind = 'management' AND listedTs IS NOT NULL`,
    getSetting: () => "matrix:\n  message_status_events: true"
  },
  {
    topic: "joinRate",
    owner: "homeserver",
    evidenceSql: "SELECT NOT isLimited FROM join_rate_limit",
    getSetting: () =>
      "rc_joins:\n  local:\n    per_second: 10\n    burst_count: 500"
  }
];

/** What the stored rooms and events reveal about the operator's settings. */
export async function readSetupFindings(
  reader: Reader,
  botUserId: string
): Promise<SetupFinding[]> {
  const hasPhoneNumbers = (await readBridges(reader)).some(
    bridge =>
      bridge.botUserId === botUserId &&
      NETWORKS_WITH_PHONE_NUMBERS.includes(bridge.network)
  );
  const findings: SetupFinding[] = [];
  for (const { topic, owner, evidenceSql, getSetting } of SETUP_CHECKS) {
    if (topic === "phoneNumbers" && !hasPhoneNumbers) continue;
    const [evidence = null] = await selectValues<number | null>(
      reader,
      `WITH bot_rooms AS (SELECT * FROM rooms WHERE botUserId = ? AND membership = 'join') ${evidenceSql}`,
      [botUserId]
    );
    const knownStatus = evidence ? "on" : "off";
    findings.push({
      topic,
      owner,
      status: evidence === null ? "unknown" : knownStatus,
      setting: getSetting(getServerName(botUserId))
    });
  }
  return findings;
}
