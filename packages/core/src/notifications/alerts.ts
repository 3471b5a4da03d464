import { MESSAGE_SEND_STATE_SQL, readBridges, type Network } from "../bridges";
import {
  JSON_LIST,
  selectValues,
  type Reader,
  type Transaction
} from "../storage";
import type { Alert, NotificationUpdate } from "./types";

type KeyedAlert = Alert & { alertKey: string };

async function readLogoutAlerts(reader: Reader): Promise<KeyedAlert[]> {
  const logins = await reader.selectRows<
    Record<"botUserId" | "alertKey", string>
  >(
    "SELECT botUserId, json_array(botUserId, loginId) AS alertKey FROM bridge_logins WHERE state = 'error'"
  );
  if (logins.length === 0) return [];
  return (await readBridges(reader)).flatMap(({ botUserId, network }) =>
    logins
      .filter(login => login.botUserId === botUserId)
      .map(login => ({ ...login, kind: "bridgeLogout" as const, network }))
  );
}

/** Only for messages that this device sent, which are those with a `txnId`. */
async function readFailedSendAlerts(reader: Reader): Promise<KeyedAlert[]> {
  const rows = await reader.selectRows<{
    alertKey: string;
    roomId: string;
    network: Network;
  }>(
    `SELECT txnId AS alertKey, roomId, network FROM outbox JOIN rooms USING (roomId)
     WHERE sendState = 'failed' AND threadId IS NOT NULL
     UNION ALL
     SELECT txnId, messages.roomId, network FROM delivery_reports CROSS JOIN messages USING (eventId)
     WHERE status != 'delivered' AND NOT isResent AND txnId IS NOT NULL
       AND ${MESSAGE_SEND_STATE_SQL} = 'undelivered'`
  );
  return rows.map(row => ({ ...row, kind: "failedSend" }));
}

/** Reads the unresolved problems and remembers them. One that was resolved is new when it recurs. */
export async function takeAlerts(
  transaction: Transaction
): Promise<NotificationUpdate["alerts"]> {
  const alerts = [
    ...(await readLogoutAlerts(transaction)),
    ...(await readFailedSendAlerts(transaction))
  ];
  const parameters = [JSON.stringify(alerts.map(alert => alert.alertKey))];
  await transaction.execute(
    `DELETE FROM known_alerts WHERE alertKey NOT IN ${JSON_LIST}`,
    parameters
  );
  const newKeys = await selectValues<string>(
    transaction,
    "INSERT OR IGNORE INTO known_alerts SELECT value FROM json_each(?) RETURNING alertKey",
    parameters
  );
  return alerts.map(({ alertKey, ...alert }) => ({
    ...alert,
    isNew: newKeys.includes(alertKey)
  }));
}
