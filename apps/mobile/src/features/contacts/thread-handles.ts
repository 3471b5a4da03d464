import { formatHandle, type ThreadSummary } from "@sheaf/core/threads";

/** The thread's distinct phone numbers and Matrix IDs. Empty if none is known. */
export function formatThreadHandles({ rooms }: ThreadSummary): string {
  return [...new Set(rooms.flatMap(room => room.handle ?? []))]
    .map(formatHandle)
    .join(", ");
}
