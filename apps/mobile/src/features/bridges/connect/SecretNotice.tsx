import type { LoginAttempt } from "@sheaf/core/bridge-management";
import { useTranslation } from "react-i18next";
import { useObservable } from "../../../app/hooks";
import { Banner } from "../../../components/ui";

/** Says whether the homeserver can read what the user enters. */
export function SecretNotice({ attempt }: { attempt: LoginAttempt }) {
  const { t } = useTranslation();
  return useObservable(attempt.progress).isEncrypted ? (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      message={t("connect.input.secret")}
    />
  ) : (
    <Banner
      tone="warning"
      icon="lock-open-outline"
      message={t("connect.input.unencryptedSecret")}
    />
  );
}
