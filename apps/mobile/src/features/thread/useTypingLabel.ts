import type { Thread } from "@sheaf/core/threads";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession, useSyncStatus } from "../../app/hooks";
import { formatNames } from "./name-list";

/** A typing state can also end by expiring, which changes nothing in the database. */
const EXPIRY_CHECK_INTERVAL_MS = 10_000;

/** Who is typing in `thread`, or null. Without live sync that is unknown. */
export function useTypingLabel(thread: Thread): string | null {
  const { t } = useTranslation();
  const { typing } = useSession();
  const { phase } = useSyncStatus();
  const { data: names = [] } = useQuery({
    queryKey: ["thread", thread.id, "typing"],
    queryFn: () => typing.getTypingNames(thread.id),
    refetchInterval: query =>
      query.state.data?.length ? EXPIRY_CHECK_INTERVAL_MS : false,
    gcTime: 0
  });

  if (names.length === 0 || phase !== "live") return null;
  return thread.kind === "direct"
    ? t("thread.typing.direct")
    : t("thread.typing.group", {
        names: formatNames(names),
        count: names.length
      });
}
