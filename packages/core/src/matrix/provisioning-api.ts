import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import { createLenientArraySchema } from "./events";
import { sendHttpRequest, type HttpRequest } from "./http";

const WELL_KNOWN_TIMEOUT_MS = 8000;

export interface ProvisioningUser {
  client: MatrixClient;
  userId: string;
}

type ProvisioningRequest<Response> = Pick<
  HttpRequest<Response>,
  "query" | "schema" | "signal"
> & { path: string };

/** The provisioning URLs that the operator has listed, without a trailing slash. */
export async function fetchProvisioningUrls(
  origin: string,
  signal: AbortSignal
): Promise<string[]> {
  const response = await sendHttpRequest({
    method: "GET",
    url: `${origin}/.well-known/matrix/mautrix`,
    schema: z.object({
      "fi.mau.bridges": createLenientArraySchema(z.string())
    }),
    timeoutMs: WELL_KNOWN_TIMEOUT_MS,
    signal
  });
  return response["fi.mau.bridges"].map(url => url.replace(/\/+$/, ""));
}

/** A GET request to a bridge. It carries an OpenID token, so the bridge never sees the access token. */
export async function sendProvisioningRequest<Response>(
  { client, userId }: ProvisioningUser,
  provisioningUrl: string,
  { path, query, ...request }: ProvisioningRequest<Response>
): Promise<Response> {
  const openId = await client.sendRequest({
    method: "POST",
    path: buildClientPath`/user/${userId}/openid/request_token`,
    body: {},
    schema: z.object({ access_token: z.string() })
  });
  return sendHttpRequest({
    ...request,
    method: "GET",
    url: `${provisioningUrl}/_matrix/provision/v3${path}`,
    query: { ...query, user_id: userId },
    headers: { Authorization: `Bearer openid:${openId.access_token}` }
  });
}
