import { MAX_MODEL_BYTES, ModelImportError } from "@sheaf/core/transcription";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useObservable, usePlatform, useSession } from "../../../app/hooks";
import {
  Banner,
  Button,
  ConfirmationSheet,
  IconTile,
  PageContent,
  ProgressBar,
  Screen,
  SettingsGroup,
  SettingsRow,
  StackHeader,
  Text,
  useSnackbar
} from "../../../components/ui";
import { formatFileSize } from "../../../i18n/file-size";
import type { RootScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme";

export function TranscriptionSettingsScreen({
  navigation
}: RootScreenProps<"TranscriptionSettings">) {
  const { t } = useTranslation();
  const { speechModel } = useObservable(useSession().preferences);
  return (
    <Screen>
      <StackHeader
        title={t("transcription.settings.title")}
        onBack={() => navigation.goBack()}
      />
      <PageContent>
        <SettingsGroup
          label={t("transcription.settings.language")}
          footer={t("transcription.settings.note")}
        >
          <SettingsRow
            leading={<IconTile icon="language-outline" tint="green" />}
            title={speechModel?.name ?? t("transcription.settings.english")}
            value={t(
              speechModel
                ? "transcription.settings.imported"
                : "transcription.settings.bundled"
            )}
          />
        </SettingsGroup>
        <ImportSection />
        {speechModel && <RemoveModelButton modelName={speechModel.name} />}
      </PageContent>
    </Screen>
  );
}

function ImportSection() {
  const { t } = useTranslation();
  const { mediaPicker } = usePlatform();
  const { transcription } = useSession();
  const showSnackbar = useSnackbar();
  const fraction = useObservable(transcription.importProgress);
  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      const [archive] = await mediaPicker.pickDocuments();
      if (!archive) return;
      await transcription.importModel(archive);
      showSnackbar({ message: t("transcription.settings.importDone") });
    }
  });
  const reason = error instanceof ModelImportError ? error.reason : "failed";

  return (
    <View style={styles.section}>
      {error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t(`transcription.settings.errors.${reason}`, {
            limit: formatFileSize(MAX_MODEL_BYTES)
          })}
        />
      )}
      <Button
        icon="download-outline"
        label={t("transcription.settings.import")}
        busy={isPending || fraction !== null}
        onPress={() => mutate()}
      />
      <View style={styles.note}>
        {fraction !== null && <ProgressBar fraction={fraction} />}
        <Text variant="footnote" color="textSecondary">
          {fraction === null
            ? t("transcription.settings.otherLanguages")
            : t("transcription.settings.importing", {
                percent: Math.round(100 * fraction)
              })}
        </Text>
      </View>
    </View>
  );
}

function RemoveModelButton({ modelName }: { modelName: string }) {
  const { t } = useTranslation();
  const { transcription } = useSession();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const removeMutation = useMutation({
    mutationFn: () => transcription.removeModel(),
    onError: () => {
      setIsSheetVisible(false);
      showSnackbar({ message: t("transcription.settings.removeFailed") });
    }
  });
  return (
    <>
      <Button
        variant="secondary"
        label={t("transcription.settings.remove")}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmationSheet
        destructive
        visible={isSheetVisible}
        title={t("transcription.settings.removeTitle")}
        message={t("transcription.settings.removeMessage", { name: modelName })}
        confirmLabel={t("transcription.settings.removeConfirm")}
        busy={removeMutation.isPending}
        onConfirm={() => removeMutation.mutate()}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  note: { gap: spacing.sm, marginHorizontal: spacing.lg }
});
