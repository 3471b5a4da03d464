import type { Session } from "@sheaf/core/session";
import type { SyncStatus } from "@sheaf/core/sync";
import { use } from "react";
import { SessionContext } from "../contexts";
import { useObservable } from "./useObservable";

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session)
    throw new Error("useSession was called without a signed-in session");
  return session;
}

export function useSyncStatus(): SyncStatus {
  return useObservable(useSession().sync.status);
}
