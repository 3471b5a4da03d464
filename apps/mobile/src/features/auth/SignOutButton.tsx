import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmationSheet } from "../../components/ui";
import { useSignOut } from "./useSignOut";

interface SignOutButtonProps {
  label: string;
  variant: "destructive" | "text";
  /** Mounted while the confirmation is open. */
  warnings?: ReactNode;
}

/** Signs out after a confirmation. */
export function SignOutButton({
  label,
  variant,
  warnings
}: SignOutButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();
  return (
    <>
      <Button
        label={label}
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        title={t("auth.signOut.title")}
        message={t("auth.signOut.message")}
        confirmLabel={t("auth.signOut.confirm")}
        destructive
        busy={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        {warnings}
      </ConfirmationSheet>
    </>
  );
}
