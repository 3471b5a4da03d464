import type { Thread } from "@sheaf/core/threads";
import { i18n } from "../../i18n";

export function getThreadTitle(thread: Pick<Thread, "title">): string {
  return thread.title || i18n.t("thread.untitled");
}
