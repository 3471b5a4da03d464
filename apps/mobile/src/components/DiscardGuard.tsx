import {
  useNavigation,
  usePreventRemove,
  type NavigationAction
} from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationSheet } from "./ui";

interface DiscardGuardProps {
  hasInput: boolean;
  /** Prevents going back without asking. */
  isBusy?: boolean;
  onDiscard?: () => void;
  /** The default texts describe typed input. */
  title?: string;
  message?: string;
  cancelLabel?: string;
}

/** Asks before the user goes back from a form with unsaved input. */
export function DiscardGuard({
  hasInput,
  isBusy = false,
  onDiscard,
  ...texts
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  usePreventRemove(hasInput || isBusy, ({ data }) => {
    if (!isBusy) setBlockedAction(data.action);
  });
  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      visible
      destructive
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      {...texts}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
