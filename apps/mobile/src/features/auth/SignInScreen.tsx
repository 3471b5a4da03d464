import { useTranslation } from "react-i18next";
import { OnboardingLayout } from "../../components/onboarding";
import { Chip, Icon, Text } from "../../components/ui";
import type { AuthScreenProps } from "../../navigation/routes";
import { iconSizes } from "../../theme";
import { SignInMethods } from "./SignInMethods";

export function SignInScreen({ navigation, route }: AuthScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const { homeserver } = route.params;
  return (
    <OnboardingLayout title={t("auth.signIn.title")}>
      <Chip
        label={homeserver.name}
        accessibilityLabel={t("auth.signIn.changeServer", {
          server: homeserver.name
        })}
        leading={<Icon name="globe-outline" size={iconSizes.inline} />}
        trailing={
          <Text variant="caption" weight="700" color="linkText">
            {t("auth.signIn.change")}
          </Text>
        }
        onPress={() => navigation.goBack()}
      />
      <SignInMethods homeserver={homeserver} />
    </OnboardingLayout>
  );
}
