import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { Banner, BusyLine } from "../../components/ui";

/** Backs up pending keys, then names what signing out would still lose. */
export function SignOutWarnings() {
  const { t } = useTranslation();
  const session = useSession();
  const { data: risks, isError } = useQuery({
    queryKey: ["signOutRisks"],
    queryFn: () => session.getSignOutRisks(),
    gcTime: 0
  });
  if (isError)
    return (
      <Banner
        tone="warning"
        icon="key-outline"
        message={t("security.signOut.checkFailed")}
      />
    );
  if (!risks) return <BusyLine label={t("security.signOut.checking")} />;
  return (
    <>
      {risks.unsavedKeyCount > 0 && (
        <Banner
          tone="warning"
          icon="key-outline"
          message={t("security.signOut.unsavedKeys", {
            count: risks.unsavedKeyCount
          })}
        />
      )}
      {risks.unsentMessageCount > 0 && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t("security.signOut.unsentMessages", {
            count: risks.unsentMessageCount
          })}
        />
      )}
      {risks.unsavedChatCount > 0 && (
        <Banner
          tone="warning"
          icon="git-merge-outline"
          message={t("security.signOut.unsavedChats", {
            count: risks.unsavedChatCount
          })}
        />
      )}
    </>
  );
}
