import type { Account } from "@sheaf/core/session";
import { useTranslation } from "react-i18next";
import { OnboardingLayout } from "../../components/onboarding";
import { Banner } from "../../components/ui";
import { SignInMethods } from "./SignInMethods";
import { SignOutButton } from "./SignOutButton";

/** Sign-in for an account whose access token the homeserver has rejected. */
export function SessionExpiredScreen({ account }: { account: Account }) {
  const { t } = useTranslation();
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
      <SignInMethods
        homeserver={account.homeserver}
        initialUsername={account.userId}
      />
    </OnboardingLayout>
  );
}
