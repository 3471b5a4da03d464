import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePlatform } from "../../app/hooks";
import { Button, Text, useSnackbar } from "../../components/ui";
import {
  createThemedStyles,
  MONOSPACE_FONT,
  radii,
  spacing
} from "../../theme";

/** The space after every fourth group. */
const LINE_END_PATTERN = /(.{19}) /g;

export function RecoveryKeyBlock({ recoveryKey }: { recoveryKey: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = usePlatform();
  const showSnackbar = useSnackbar();

  function copyKey() {
    clipboard.writeText(recoveryKey);
    showSnackbar({ message: t("security.saveKey.copied") });
  }

  return (
    <>
      <View style={styles.block}>
        <Text
          selectable
          testID="recovery-key"
          variant="title"
          weight="500"
          align="center"
          style={styles.key}
        >
          {recoveryKey.replace(LINE_END_PATTERN, "$1\n")}
        </Text>
      </View>
      <Button
        label={t("security.saveKey.copy")}
        icon="copy-outline"
        variant="secondary"
        compact
        onPress={copyKey}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    padding: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.controlBackground
  },
  key: { fontFamily: MONOSPACE_FONT }
}));
