import type { MembershipChange } from "@sheaf/core/messages";
import { groupByKey } from "@sheaf/core/runtime";
import { i18n } from "../../i18n";
import { formatNames } from "./name-list";

/** "Ana and Ben joined · Carl left". */
export function summarizeMembershipChanges(
  changes: readonly MembershipChange[]
): string {
  const sentences = [...groupByKey(changes, change => change.action)].map(
    ([action, group]) => {
      const names = [...new Set(group.map(change => change.memberName))];
      // "You" takes the verb form of the plural.
      const isSingular = names.length === 1 && names[0] !== null;
      return i18n.t(
        `thread.membership.${action}.${isSingular ? "singular" : "plural"}`,
        {
          names: formatNames(
            names.map(name => name ?? i18n.t("thread.ownSenderName"))
          )
        }
      );
    }
  );
  return sentences.join(" · ");
}
