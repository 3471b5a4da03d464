import type { InboxThread } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { Icon, ModalSheet, SheetOption } from "../../components/ui";
import { getThreadTitle } from "../thread/thread-title";
import { listThreadActions, THREAD_ACTIONS } from "./thread-actions";
import type { ThreadActionRequest } from "./useThreadActions";

interface ThreadActionSheetProps {
  thread: InboxThread;
  onAction: (request: ThreadActionRequest) => void;
  onClose: () => void;
}

export function ThreadActionSheet({
  thread,
  onAction,
  onClose
}: ThreadActionSheetProps) {
  const { t } = useTranslation();
  const { leading, trailing } = listThreadActions(thread);
  return (
    <ModalSheet visible title={getThreadTitle(thread)} onClose={onClose}>
      {[...leading, ...trailing].map(action => (
        <SheetOption
          key={action}
          label={t(`inbox.actions.${action}`)}
          leading={<Icon name={THREAD_ACTIONS[action].icon} />}
          onPress={() => onAction({ thread, action })}
        />
      ))}
    </ModalSheet>
  );
}
