import { z } from "zod";
import { buildClientPath, type MatrixClient } from "./client";
import { createLenientArraySchema, type JsonObject } from "./events";
import { sendHttpRequest } from "./http";

const DISCOVERY_TIMEOUT_MS = 8000;
const LOGOUT_TIMEOUT_MS = 5000;

function fetchPublicResource<Response>(
  url: string,
  schema: z.ZodType<Response>
) {
  return sendHttpRequest({
    method: "GET",
    url,
    schema,
    timeoutMs: DISCOVERY_TIMEOUT_MS
  });
}

export async function fetchWellKnownBaseUrl(origin: string): Promise<string> {
  const response = await fetchPublicResource(
    `${origin}/.well-known/matrix/client`,
    z.object({ "m.homeserver": z.object({ base_url: z.string() }) })
  );
  return response["m.homeserver"].base_url;
}

export async function fetchVersions(baseUrl: string): Promise<string[]> {
  const response = await fetchPublicResource(
    `${baseUrl}/_matrix/client/versions`,
    z.object({ versions: z.array(z.string()) })
  );
  return response.versions;
}

const loginFlowSchema = z.object({
  type: z.string(),
  oauth_aware_preferred: z.boolean().optional(),
  "org.matrix.msc3824.delegated_oidc_compatibility": z.boolean().optional()
});

export type LoginFlow = z.infer<typeof loginFlowSchema>;

export async function fetchLoginFlows(baseUrl: string): Promise<LoginFlow[]> {
  const response = await fetchPublicResource(
    baseUrl + buildClientPath`/login`,
    z.object({ flows: createLenientArraySchema(loginFlowSchema) })
  );
  return response.flows;
}

export function getSsoUrl(baseUrl: string, redirectUrl: string): string {
  return (
    baseUrl +
    buildClientPath`/login/sso/redirect?action=login&redirectUrl=${redirectUrl}`
  );
}

export interface Credentials {
  userId: string;
  deviceId: string;
  accessToken: string;
}

export async function postLogin(
  baseUrl: string,
  body: JsonObject
): Promise<Credentials> {
  const response = await sendHttpRequest({
    method: "POST",
    url: baseUrl + buildClientPath`/login`,
    body,
    schema: z.object({
      user_id: z.string(),
      device_id: z.string(),
      access_token: z.string()
    })
  });
  return {
    userId: response.user_id,
    deviceId: response.device_id,
    accessToken: response.access_token
  };
}

export async function postLogout(client: MatrixClient): Promise<void> {
  await client.sendRequest({
    method: "POST",
    path: buildClientPath`/logout`,
    body: {},
    schema: z.object({}),
    timeoutMs: LOGOUT_TIMEOUT_MS
  });
}
