import { z } from "zod";
import { PUSHER_APP_ID, sendHttpRequest } from "../matrix";

const GATEWAY_TIMEOUT_MS = 10_000;

/** Always on the endpoint's own server, so that no third party learns when messages arrive. */
export function getGatewayUrl(endpoint: string): string {
  return new URL("/_matrix/push/v1/notify", endpoint).href;
}

/** Rejects unless the endpoint's server identifies itself as a Matrix gateway. */
export async function discoverGateway(
  endpoint: string,
  signal: AbortSignal
): Promise<void> {
  await sendHttpRequest({
    method: "GET",
    url: getGatewayUrl(endpoint),
    schema: z.object({
      unifiedpush: z.object({ gateway: z.literal("matrix") })
    }),
    timeoutMs: GATEWAY_TIMEOUT_MS,
    signal
  });
}

/** Sends the request that the homeserver would. Rejects if the gateway rejects the endpoint. */
export async function sendTestPush(
  endpoint: string,
  eventId: string,
  signal: AbortSignal
): Promise<void> {
  await sendHttpRequest({
    method: "POST",
    url: getGatewayUrl(endpoint),
    body: {
      notification: {
        event_id: eventId,
        devices: [{ app_id: PUSHER_APP_ID, pushkey: endpoint }]
      }
    },
    schema: z.object({ rejected: z.tuple([]) }),
    timeoutMs: GATEWAY_TIMEOUT_MS,
    signal
  });
}
