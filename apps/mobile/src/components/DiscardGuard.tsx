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
  onDiscard?: () => void;
  /** The default texts describe typed input. */
  title?: string;
  message?: string;
  cancelLabel?: string;
}

/** Asks before the user goes back from a form with unsaved input. */
export function DiscardGuard({
  hasInput,
  onDiscard,
  ...texts
}: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  usePreventRemove(hasInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      visible
      destructive
      title={t("contacts.discard.title")}
      message={t("contacts.discard.message")}
      confirmLabel={t("contacts.discard.confirm")}
      cancelLabel={t("contacts.discard.cancel")}
      {...texts}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
