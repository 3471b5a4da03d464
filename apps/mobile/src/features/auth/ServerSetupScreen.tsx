import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OnboardingLayout } from "../../components/onboarding";
import {
  Button,
  ConfirmationSheet,
  DetailsDisclosure,
  Icon,
  Text,
  TextField
} from "../../components/ui";
import type { AuthScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { getDiscoveryFailure, useDiscovery } from "./useDiscovery";

export function ServerSetupScreen({
  navigation
}: AuthScreenProps<"ServerSetup">) {
  const { t } = useTranslation();
  const [address, setAddress] = useState("");
  const discovery = useDiscovery(homeserver =>
    navigation.navigate("SignIn", { homeserver })
  );

  const isBlank = address.trim() === "";
  const reason = discovery.error && getDiscoveryFailure(discovery.error);
  const needsConfirmation = reason === "plainHttpUnconfirmed";
  const failure = needsConfirmation ? null : reason;

  function changeAddress(text: string) {
    setAddress(text);
    if (discovery.isError) discovery.reset();
  }

  function submitAddress() {
    if (!isBlank) discovery.mutate({ address, allowPlainHttp: false });
  }

  return (
    <OnboardingLayout
      title={t("auth.serverSetup.title")}
      description={t("auth.serverSetup.description")}
      footer={<PrivacyNote />}
    >
      <View style={styles.field}>
        <TextField
          label={t("auth.serverSetup.address")}
          icon="globe-outline"
          placeholder={t("auth.serverSetup.addressPlaceholder")}
          value={address}
          error={
            failure ? t(`auth.discoveryFailures.${failure}.title`) : undefined
          }
          readOnly={discovery.isPending}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={changeAddress}
          onSubmitEditing={submitAddress}
        />
        {failure && discovery.error && (
          <View>
            <Text variant="footnote" color="textSecondary">
              {t(`auth.discoveryFailures.${failure}.cause`)}
            </Text>
            <DetailsDisclosure details={discovery.error.message} />
          </View>
        )}
      </View>
      <Button
        label={t(failure ? "common.retry" : "auth.serverSetup.continue")}
        busy={discovery.isPending}
        disabled={isBlank}
        onPress={submitAddress}
      />
      {discovery.isPending && (
        <Text variant="footnote" color="textSecondary" align="center">
          {t("auth.serverSetup.searching")}
        </Text>
      )}
      <ConfirmationSheet
        visible={needsConfirmation}
        title={t("auth.plainHttp.title")}
        message={t("auth.plainHttp.message")}
        confirmLabel={t("auth.plainHttp.confirm")}
        destructive
        onConfirm={() => discovery.mutate({ address, allowPlainHttp: true })}
        onClose={discovery.reset}
      />
    </OnboardingLayout>
  );
}

function PrivacyNote() {
  const { t } = useTranslation();
  return (
    <View style={styles.privacyNote}>
      <Icon name="shield-checkmark-outline" color="linkText" />
      <Text variant="footnote" color="textSecondary" align="center">
        {t("auth.serverSetup.privacy")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xsPlus },
  privacyNote: {
    alignItems: "center",
    gap: spacing.xsPlus,
    marginTop: spacing.sm
  }
});
