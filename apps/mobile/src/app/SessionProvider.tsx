import type { Session } from "@sheaf/core/session";
import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { SnackbarProvider } from "../components/ui";
import { SheetHost } from "../components/ui/SheetHost";
import { SessionContext } from "./contexts";
import { usePlatform } from "./hooks";
import {
  createQueryClient,
  invalidateChangedQueries,
  refetchFailedQueries
} from "./query-client";

interface SessionProviderProps {
  /** Null on the screens before sign-in. */
  session: Session | null;
  children: ReactNode;
}

/** Provides `session`, a query cache that follows its changes, and the snackbars and sheets that end with it. */
export function SessionProvider({ session, children }: SessionProviderProps) {
  const { logger } = usePlatform();
  const [queryClient] = useState(() => createQueryClient(logger));

  useEffect(
    () =>
      session?.changes.subscribe(
        changes => void invalidateChangedQueries(queryClient, changes)
      ),
    [session, queryClient]
  );
  useEffect(
    () =>
      session?.sync.status.subscribe(({ phase }) => {
        if (phase === "live") void refetchFailedQueries(queryClient);
      }),
    [session, queryClient]
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <SnackbarProvider>
          <SheetHost>{children}</SheetHost>
        </SnackbarProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}
