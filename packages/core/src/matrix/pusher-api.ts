import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import { createLenientArraySchema } from "./events";

export const PUSHER_APP_ID = "app.sheaf";

export interface Pusher {
  /** The UnifiedPush endpoint, which is the pusher's `pushkey`. */
  endpoint: string;
  gatewayUrl: string;
  deviceName: string;
}

/** The endpoints of all of the user's Sheaf devices. */
export async function fetchPusherEndpoints(
  client: MatrixClient
): Promise<string[]> {
  const { pushers } = await client.sendRequest({
    method: "GET",
    path: buildClientPath`/pushers`,
    schema: z.object({
      pushers: createLenientArraySchema(
        z.object({ app_id: z.literal(PUSHER_APP_ID), pushkey: z.string() })
      )
    })
  });
  return pushers.map(pusher => pusher.pushkey);
}

async function postPusher(client: MatrixClient, fields: object) {
  await client.sendRequest({
    method: "POST",
    path: buildClientPath`/pushers/set`,
    body: { app_id: PUSHER_APP_ID, ...fields },
    schema: z.object({})
  });
}

/** `event_id_only` keeps senders and message text away from the gateway. */
export function setPusher(
  client: MatrixClient,
  { endpoint, gatewayUrl, deviceName }: Pusher
): Promise<void> {
  return postPusher(client, {
    kind: "http",
    pushkey: endpoint,
    app_display_name: "Sheaf",
    device_display_name: deviceName,
    lang: "en",
    append: false,
    data: { url: gatewayUrl, format: "event_id_only" }
  });
}

export function deletePusher(
  client: MatrixClient,
  endpoint: string
): Promise<void> {
  return postPusher(client, { kind: null, pushkey: endpoint });
}
