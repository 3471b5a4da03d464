import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSession } from "../../app/hooks";
import { Banner, BusyLine } from "../../components/ui";

const WARNINGS = [
  { risk: "unsavedKeyCount", icon: "key-outline", messageKey: "unsavedKeys" },
  {
    risk: "unsentMessageCount",
    icon: "time-outline",
    messageKey: "unsentMessages"
  },
  {
    risk: "unsavedChatCount",
    icon: "git-merge-outline",
    messageKey: "unsavedChats"
  }
] as const;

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
  return WARNINGS.filter(({ risk }) => risks[risk] > 0).map(
    ({ risk, icon, messageKey }) => (
      <Banner
        key={risk}
        tone="warning"
        icon={icon}
        message={t(`security.signOut.${messageKey}`, { count: risks[risk] })}
      />
    )
  );
}
