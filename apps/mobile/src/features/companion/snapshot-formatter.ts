import type { SnapshotFormatter } from "@sheaf/core/companion";
import { getNetworkName } from "../../components/network/network-names";
import {
  getAvatarInitial,
  selectAvatarColor
} from "../../components/ui/avatar-placeholder";
import { i18n } from "../../i18n";
import { buildRoomUrl } from "../../navigation/deep-links";
import { lightColors } from "../../theme/colors";
import { buildRowPreview } from "../inbox/row-preview";
import { summarizeMessage } from "../thread/message-summary";
import { getThreadTitle } from "../thread/thread-title";
import { listQuickReplies } from "./quick-replies";

export const snapshotFormatter: SnapshotFormatter = {
  formatIdentity: thread => ({
    title: getThreadTitle(thread),
    initial: thread.kind === "group" ? null : getAvatarInitial(thread.title),
    avatarColor: selectAvatarColor(thread.id) ?? lightColors.primary
  }),

  formatSnippet(thread, snippet) {
    const preview = buildRowPreview({ ...thread, snippet, draft: null });
    const { text } = preview;
    const senderName = preview.sendState
      ? i18n.t("thread.ownSenderName")
      : preview.senderName;
    return senderName
      ? i18n.t("companion.snippetWithSender", { senderName, text })
      : text;
  },

  formatHiddenSnippet: thread =>
    i18n.t("companion.hiddenSnippet", { count: thread.unread }),
  formatMessage: message => summarizeMessage(message).text,
  formatNetwork: getNetworkName,
  buildRoomUrl,
  listQuickReplies
};
