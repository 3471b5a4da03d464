import type { HomeserverSettings } from "../settings";
import type { AppserviceRegistration } from "../types";
import type { Room } from "./room";
import { Stream } from "./stream";
import { Users, type User } from "./users";

interface StoreOptions {
  serverName: string;
  settings: HomeserverSettings;
  appservices: AppserviceRegistration[];
}

/** The state that more than one routes file uses. */
export interface Store extends StoreOptions {
  stream: Stream;
  users: Users;
  rooms: Map<string, Room>;
  /** Single-use tokens issued by single sign-on. */
  loginTokens: Map<string, User>;
  /** Interactive authentication sessions that single sign-on has confirmed. */
  confirmedAuthSessionIds: Set<string>;
}

export function createStore(options: StoreOptions): Store {
  const stream = new Stream();
  return {
    ...options,
    stream,
    users: new Users(options.serverName, stream),
    rooms: new Map(),
    loginTokens: new Map(),
    confirmedAuthSessionIds: new Set()
  };
}
