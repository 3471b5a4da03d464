import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/ui";
import { iconSizes, spacing } from "../../theme";
import { QuoteCard } from "../thread/QuoteCard";
import { useCurrentMessage } from "../thread/useCurrentMessage";
import type { ComposerTarget } from "./destination";

interface TargetPreviewProps {
  target: ComposerTarget;
  onCancel: () => void;
}

/** The message that is being quoted or edited, above the input. */
export function TargetPreview({ target, onCancel }: TargetPreviewProps) {
  const { t } = useTranslation();
  const message = useCurrentMessage(target.message) ?? target.message;
  return (
    <View style={styles.row}>
      <View style={styles.card}>
        <QuoteCard
          message={message}
          title={target.action === "edit" ? t("composer.editing") : undefined}
        />
      </View>
      <IconButton
        icon="close"
        label={t(`composer.cancel.${target.action}`)}
        iconSize={iconSizes.row}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.md,
    paddingBottom: spacing.xxs,
    paddingLeft: spacing.md
  },
  card: { flex: 1 }
});
