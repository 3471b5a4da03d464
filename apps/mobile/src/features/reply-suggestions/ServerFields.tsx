import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  IconTile,
  ModalSheet,
  SettingsGroup,
  SettingsRow,
  SheetOption,
  Text,
  TextField
} from "../../components/ui";
import { spacing } from "../../theme";
import type { ServerForm } from "./useServerForm";

export function ServerFields({ form }: { form: ServerForm }) {
  const { t } = useTranslation();
  const { fields, outcome, offeredModels, pendingAction } = form;
  const error =
    outcome && outcome !== "connected" ? t(`ai.errors.${outcome}`) : undefined;
  const isKeyError = outcome === "invalidKey" || outcome === "keyRejected";
  const inputProps = {
    autoCapitalize: "none",
    autoCorrect: false,
    readOnly: pendingAction !== null
  } as const;

  function selectModel(model: string) {
    form.changeFields({ model });
    form.closeModelSheet();
  }

  return (
    <>
      <View style={styles.address}>
        <TextField
          {...inputProps}
          label={t("ai.address")}
          icon="link-outline"
          placeholder={t("ai.addressPlaceholder")}
          inputMode="url"
          value={fields.endpoint}
          error={isKeyError ? undefined : error}
          onChangeText={endpoint => form.changeFields({ endpoint })}
        />
        <Text variant="footnote" color="textSecondary">
          {t("ai.disclosure")} {t("ai.compatibility")}
        </Text>
      </View>
      <TextField
        {...inputProps}
        secureTextEntry
        label={t("ai.apiKey")}
        icon="key-outline"
        autoComplete="off"
        value={fields.apiKey}
        error={isKeyError ? error : undefined}
        onChangeText={apiKey => form.changeFields({ apiKey })}
      />
      <SettingsGroup>
        <SettingsRow
          leading={<IconTile icon="cube-outline" tint="blue" />}
          title={t("ai.model")}
          value={
            pendingAction === "chooseModel"
              ? t("common.loading")
              : fields.model || t("ai.automaticModel")
          }
          onPress={() => form.submitForm("chooseModel")}
        />
      </SettingsGroup>
      <ModalSheet
        title={t("ai.model")}
        visible={offeredModels.length > 0}
        onClose={form.closeModelSheet}
      >
        {offeredModels.map(model => (
          <SheetOption
            key={model}
            label={model}
            selected={model === fields.model}
            onPress={() => selectModel(model)}
          />
        ))}
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ address: { gap: spacing.sm } });
