/**
 * What a committed write can change. `thread` and `draftedReply` changes carry an ID:
 * one for each room of the thread, since any of them can serve as its thread ID.
 */
export type ChangeTopic =
  | "inbox"
  | "thread"
  | "draftedReply"
  | "bridges"
  | "contacts"
  | "invites"
  | "search"
  | "security";

/** The changed topics, each with its changed IDs. An empty set means the whole topic. */
export type ChangeSet = ReadonlyMap<ChangeTopic, ReadonlySet<string>>;
