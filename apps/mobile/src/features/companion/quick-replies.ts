import { i18n } from "../../i18n";

const QUICK_REPLY_KEYS = ["ok", "onMyWay", "busy", "thumbsUp"] as const;

export function listQuickReplies(): string[] {
  return QUICK_REPLY_KEYS.map(key => i18n.t(`companion.quickReplies.${key}`));
}
