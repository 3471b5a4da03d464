import type { AiServer } from "@sheaf/core/reply-suggestions";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useObservable, usePlatform, useSession } from "../../app/hooks";
import {
  Banner,
  BusyLine,
  Button,
  ConfirmationSheet,
  IconTile,
  LoadErrorView,
  PageContent,
  Screen,
  SettingsGroup,
  StackHeader,
  SwitchRow
} from "../../components/ui";
import type { RootScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme";
import { DiscardGuard } from "../../components/DiscardGuard";
import { ServerFields } from "./ServerFields";
import { useServerForm } from "./useServerForm";

export function AiSettingsScreen({
  navigation
}: RootScreenProps<"AiSettings">) {
  const { t } = useTranslation();
  const { replySuggestions } = useSession();
  const serverQuery = useQuery({
    queryKey: ["aiServer"],
    queryFn: () => replySuggestions.getServer(),
    gcTime: 0
  });
  return (
    <Screen>
      <StackHeader title={t("ai.title")} onBack={() => navigation.goBack()} />
      {serverQuery.isPending && <BusyLine label={t("common.loading")} />}
      {serverQuery.isError && (
        <LoadErrorView
          title={t("ai.loadFailed")}
          onRetry={serverQuery.refetch}
        />
      )}
      {serverQuery.isSuccess && <AiSettings initialServer={serverQuery.data} />}
    </Screen>
  );
}

function AiSettings({ initialServer }: { initialServer: AiServer | null }) {
  const { t } = useTranslation();
  const { aiEnabled } = useObservable(useSession().replySuggestions.settings);
  const isConnected = useObservable(usePlatform().connectivity);
  const form = useServerForm(initialServer);
  const [isRemoveSheetVisible, setIsRemoveSheetVisible] = useState(false);

  function removeServer() {
    setIsRemoveSheetVisible(false);
    form.deleteServer();
  }

  return (
    <PageContent>
      {!isConnected && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t("connection.offline")}
        />
      )}
      <SettingsGroup>
        <SwitchRow
          leading={<IconTile icon="sparkles-outline" tint="purple" />}
          title={t("ai.switchTitle")}
          description={t("ai.switchDescription")}
          value={aiEnabled}
          onValueChange={form.setEnabled}
        />
      </SettingsGroup>
      <ServerFields form={form} />
      <View style={styles.actions}>
        {form.outcome === "connected" && (
          <Banner
            tone="info"
            icon="checkmark-circle-outline"
            message={t("ai.connected")}
          />
        )}
        <Button
          variant="secondary"
          label={t("ai.test")}
          busy={form.pendingAction === "test"}
          onPress={() => form.submitForm("test")}
        />
        {form.hasChanges && (
          <Button
            label={t("ai.save")}
            busy={
              form.pendingAction === "save" || form.pendingAction === "enable"
            }
            onPress={() => form.submitForm("save")}
          />
        )}
        {form.hasSavedServer && (
          <Button
            variant="destructive"
            label={t("ai.remove")}
            disabled={form.pendingAction !== null}
            onPress={() => setIsRemoveSheetVisible(true)}
          />
        )}
      </View>
      <ConfirmationSheet
        destructive
        visible={form.needsPlainHttpConfirmation}
        title={t("ai.plainHttp.title")}
        message={t("ai.plainHttp.message")}
        confirmLabel={t("ai.plainHttp.confirm")}
        onConfirm={form.confirmPlainHttp}
        onClose={form.cancelPlainHttp}
      />
      <ConfirmationSheet
        destructive
        visible={isRemoveSheetVisible}
        title={t("ai.removal.title")}
        message={t("ai.removal.message")}
        confirmLabel={t("ai.removal.confirm")}
        onConfirm={removeServer}
        onClose={() => setIsRemoveSheetVisible(false)}
      />
      <DiscardGuard hasInput={form.hasChanges} />
    </PageContent>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md } });
