export { ApiClient, ApiError, clientPath, type Query } from "./api-client";
export type { KeysQueryResponse } from "./keys/query-keys";
export { errorResponses, type InjectedResponse } from "./proxy/error-responses";
export { startFaultProxy, type FaultProxy } from "./proxy/start-proxy";
export type { MessagesResponse } from "./routes/history";
export type { HomeserverSettings } from "./settings";
export {
  startHomeserver,
  type FakeHomeserver,
  type HomeserverOptions
} from "./start-homeserver";
export type { JoinedRoom, SyncResponse } from "./sync/types";
export type {
  Account,
  AppserviceRegistration,
  BasicEvent,
  ClientEvent,
  JsonObject,
  TestHomeserver
} from "./types";
