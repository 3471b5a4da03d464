import type { MessageReference } from "@sheaf/core/outbox";
import type { ReplyRoute, ThreadSummary } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import { useSnackbar } from "../../../components/ui";
import { QuoteCard } from "../QuoteCard";
import { getThreadTitle } from "../thread-title";
import { useCurrentMessage } from "../useCurrentMessage";
import { DestinationSheet } from "./DestinationSheet";

interface ForwardSheetProps {
  source: MessageReference;
  recipient: ThreadSummary;
  onForwarded: () => void;
  onClose: () => void;
}

export function ForwardSheet({
  source,
  recipient,
  onForwarded,
  onClose
}: ForwardSheetProps) {
  const { t } = useTranslation();
  const { messageActions } = useSession();
  const showSnackbar = useSnackbar();
  const message = useCurrentMessage(source);
  const name = getThreadTitle(recipient);

  async function forwardMessage(route: ReplyRoute) {
    await messageActions.forwardMessage(source, route.roomId);
    const network = getNetworkName(route.network);
    showSnackbar({ message: t("thread.forward.done", { name, network }) });
    onForwarded();
  }

  return (
    <DestinationSheet
      title={t("thread.forward.confirmTitle", { name })}
      recipient={recipient}
      text={message?.body ?? null}
      getConfirmLabel={network => t("thread.forward.confirm", { network })}
      onConfirm={forwardMessage}
      onClose={onClose}
    >
      {message && <QuoteCard message={message} />}
    </DestinationSheet>
  );
}
