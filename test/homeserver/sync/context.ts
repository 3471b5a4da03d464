import type { Requester } from "../authentication";
import type { Store } from "../store";
import type { SyncFilter } from "./filter";

export interface SyncContext {
  store: Store;
  requester: Requester;
  filter: SyncFilter;
  /** The position of the `since` token; 0 for an initial sync. */
  since: number;
  /** The member events that lazy loading has already sent to this client. */
  sentMemberEventIds: Set<string>;
}
