import { useNavigation } from "@react-navigation/native";
import type { MutationStatus } from "@tanstack/react-query";
import { useEffect, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, PageContent, Text, TextField } from "../../components/ui";
import { spacing } from "../../theme";
import { DiscardGuard } from "../../components/DiscardGuard";

interface FieldEditorProps extends ComponentProps<typeof TextField> {
  savedValue: string;
  hint: string;
  saveStatus: MutationStatus;
  onSave: () => void;
}

/** A page that edits one text, and closes its screen once that is saved. */
export function FieldEditor({
  savedValue,
  hint,
  saveStatus,
  onSave,
  ...fieldProps
}: FieldEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaving = saveStatus === "pending";
  const isSaved = saveStatus === "success";

  // The screen can close only after a render has disabled its discard guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <PageContent>
      <View style={styles.field}>
        <TextField
          autoFocus
          readOnly={isSaving}
          returnKeyType="done"
          onSubmitEditing={onSave}
          {...fieldProps}
        />
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      </View>
      <Button label={t("contacts.save")} busy={isSaving} onPress={onSave} />
      <DiscardGuard hasInput={fieldProps.value !== savedValue && !isSaved} />
    </PageContent>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
