import { Router, type Request } from "express";
import { z } from "zod";
import {
  authenticateRequest,
  authenticateAppservice,
  findAppservice,
  isInNamespace
} from "../authentication";
import { ForbiddenError, MatrixError } from "../errors";
import { identifierSchema, passwordCredentialsSchema } from "../schemas";
import type { HomeserverSettings } from "../settings";
import type { Store } from "../store";
import type { User } from "../store/users";

const credentialsSchema = z.discriminatedUnion("type", [
  passwordCredentialsSchema,
  z.object({ type: z.literal("m.login.token"), token: z.string() }),
  z.object({
    type: z.literal("m.login.application_service"),
    identifier: identifierSchema
  })
]);

const deviceSchema = z.object({
  device_id: z.string().optional(),
  initial_device_display_name: z.string().optional()
});

const registrationSchema = z.object({
  type: z.literal("m.login.application_service"),
  username: z.string()
});

function listLoginFlows({
  loginMethods,
  identityProviders
}: HomeserverSettings) {
  const flowsByMethod = {
    password: [{ type: "m.login.password" }],
    sso: [
      { type: "m.login.sso", identity_providers: identityProviders },
      { type: "m.login.token" }
    ]
  };
  return [
    ...loginMethods.flatMap(method => flowsByMethod[method]),
    { type: "m.login.application_service" }
  ];
}

function verifyPassword(
  store: Store,
  identifier: string,
  password: string
): User {
  if (!store.settings.loginMethods.includes("password")) {
    throw new MatrixError(
      400,
      "M_UNKNOWN",
      "Password login has been disabled."
    );
  }
  const user = store.users.findByCredentials(identifier, password);
  if (!user) throw new ForbiddenError("Invalid username or password");
  return user;
}

function redeemLoginToken({ loginTokens }: Store, token: string): User {
  const user = loginTokens.get(token);
  if (!user) throw new ForbiddenError("Invalid login token");
  loginTokens.delete(token);
  return user;
}

function verifyAppserviceLogin(
  store: Store,
  request: Request,
  identifier: string
): User {
  const appservice = findAppservice(store, request);
  if (!appservice)
    throw new MatrixError(
      401,
      "M_UNKNOWN_TOKEN",
      "This login method is only valid for application services"
    );
  return authenticateAppservice(
    store,
    appservice,
    store.users.resolveUserId(identifier)
  ).user;
}

function verifyCredentials(store: Store, request: Request): User {
  const credentials = credentialsSchema.parse(request.body);
  switch (credentials.type) {
    case "m.login.password":
      return verifyPassword(
        store,
        credentials.identifier.user,
        credentials.password
      );
    case "m.login.token":
      return redeemLoginToken(store, credentials.token);
    case "m.login.application_service":
      return verifyAppserviceLogin(store, request, credentials.identifier.user);
  }
}

export function createLoginRoutes(store: Store): Router {
  const router = Router();

  router.get("/login", (_request, response) => {
    response.json({ flows: listLoginFlows(store.settings) });
  });

  router.post("/login", (request, response) => {
    const user = verifyCredentials(store, request);
    const body = deviceSchema.parse(request.body);
    const { accessToken, device } = store.users.createSession(user, {
      deviceId: body.device_id,
      displayName: body.initial_device_display_name
    });
    response.json({
      user_id: user.userId,
      device_id: device.deviceId,
      access_token: accessToken,
      home_server: store.serverName
    });
  });

  router.post("/logout", (request, response) => {
    const { user, device } = authenticateRequest(store, request);
    if (device) store.users.deleteDevice(user, device.deviceId);
    response.json({});
  });

  router.get("/account/whoami", (request, response) => {
    const { user, device } = authenticateRequest(store, request);
    response.json({
      user_id: user.userId,
      device_id: device?.deviceId,
      is_guest: false
    });
  });

  router.post("/register", (request, response) => {
    const appservice = findAppservice(store, request);
    if (!appservice) throw new ForbiddenError("Registration has been disabled");
    const { username } = registrationSchema.parse(request.body);
    if (!isInNamespace(appservice, store.users.formatUserId(username))) {
      throw new MatrixError(
        400,
        "M_EXCLUSIVE",
        "Invalid user localpart for this application service."
      );
    }
    response.json({
      user_id: store.users.create({ username }).userId,
      home_server: store.serverName
    });
  });

  return router;
}
