import type { Account } from "@sheaf/core/session";
import { useTranslation } from "react-i18next";
import { OnboardingLayout } from "../../components/onboarding";
import { Banner } from "../../components/ui";
import { SignInMethods } from "./SignInMethods";
import { SignOutButton } from "./SignOutButton";
import { useCurrentLoginMethods } from "./useCurrentLoginMethods";

/** Sign-in for an account whose access token the homeserver has rejected. */
export function SessionExpiredScreen({ account }: { account: Account }) {
  const { t } = useTranslation();
  const homeserver = useCurrentLoginMethods(account.homeserver);
  return (
    <OnboardingLayout
      title={t("auth.signIn.title")}
      footer={
        <SignOutButton label={t("auth.expired.signOut")} variant="text" />
      }
    >
      <Banner
        tone="warning"
        icon="time-outline"
        message={t("auth.expired.message")}
      />
      <SignInMethods homeserver={homeserver} initialUsername={account.userId} />
    </OnboardingLayout>
  );
}
