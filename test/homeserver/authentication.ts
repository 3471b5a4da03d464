import type { Request } from "express";
import { ForbiddenError, MatrixError } from "./errors";
import type { Store } from "./store";
import type { Device } from "./store/device";
import type { User } from "./store/users";
import type { AppserviceRegistration } from "./types";

export interface Requester {
  user: User;
  /** Identifies the device, or the appservice acting as `user`. */
  clientId: string;
  device?: Device;
  appservice?: AppserviceRegistration;
}

type Credentials = Pick<Request, "headers" | "query">;

function getAccessToken(request: Credentials): string {
  const accessToken =
    request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  if (!accessToken)
    throw new MatrixError(401, "M_MISSING_TOKEN", "Missing access token.");
  return accessToken;
}

export function findAppservice(
  store: Store,
  request: Credentials
): AppserviceRegistration | undefined {
  const accessToken = getAccessToken(request);
  return store.appservices.find(({ asToken }) => asToken === accessToken);
}

export function isInNamespace(
  appservice: AppserviceRegistration,
  userId: string
): boolean {
  return appservice.userNamespaces.some(({ regex }) =>
    new RegExp(regex).test(userId)
  );
}

export function authenticateAppservice(
  store: Store,
  appservice: AppserviceRegistration,
  userId: string
): Requester {
  const user = store.users.find(userId);
  if (!user || !isInNamespace(appservice, userId)) {
    throw new ForbiddenError(
      `Application service cannot masquerade as user_id ${userId}`
    );
  }
  return {
    user,
    appservice,
    clientId: `${userId} appservice ${appservice.id}`
  };
}

export function authenticateRequest(
  store: Store,
  request: Credentials
): Requester {
  const appservice = findAppservice(store, request);
  if (appservice)
    return authenticateAppservice(
      store,
      appservice,
      String(request.query.user_id)
    );

  const session = store.users.findSession(getAccessToken(request));
  if (!session) {
    throw new MatrixError(
      401,
      "M_UNKNOWN_TOKEN",
      "Invalid access token passed.",
      { soft_logout: false }
    );
  }
  if (session.isExpired) {
    throw new MatrixError(401, "M_UNKNOWN_TOKEN", "Access token has expired", {
      soft_logout: true
    });
  }
  const { user, device } = session;
  device.lastSeenAt = Date.now();
  return { user, device, clientId: `${user.userId} device ${device.deviceId}` };
}

/** For routes whose `:userId` must be the requester. */
export function authenticateOwner(
  store: Store,
  request: Credentials & { params: { userId: string } }
): User {
  const { user } = authenticateRequest(store, request);
  if (user.userId !== request.params.userId) {
    throw new ForbiddenError(
      `${user.userId} cannot act as ${request.params.userId}`
    );
  }
  return user;
}

/** A transaction ID is scoped to one client and one path. */
export function getTransactionKey(
  { clientId }: Requester,
  { path }: Pick<Request, "path">
): string {
  return `${clientId} ${path}`;
}

/** The `ts` query parameter, which only an appservice may set. */
export function getTimestampOverride(
  requester: Requester,
  request: Credentials
): number | undefined {
  const { ts } = request.query;
  return requester.appservice && ts !== undefined ? Number(ts) : undefined;
}
