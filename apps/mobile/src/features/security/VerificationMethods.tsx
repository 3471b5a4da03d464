import { useNavigation } from "@react-navigation/native";
import type { RecoveryOptions } from "@sheaf/core/crypto";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSession } from "../../app/hooks";
import {
  Icon,
  IconTile,
  InlineButton,
  RowButton,
  SettingsGroup,
  Text,
  type IconName
} from "../../components/ui";
import { disabledStyle, spacing, type TileTint } from "../../theme";

interface MethodRowProps {
  icon: IconName;
  tint: TileTint;
  title: string;
  hint: string;
  disabled: boolean;
  onPress: () => void;
}

function MethodRow({
  icon,
  tint,
  title,
  hint,
  disabled,
  onPress
}: MethodRowProps) {
  return (
    <RowButton
      aria-label={title}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <View style={disabled && disabledStyle}>
        <IconTile icon={icon} tint={tint} />
      </View>
      <View style={styles.text}>
        <Text variant="label" color={disabled ? "textTertiary" : "textPrimary"}>
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {hint}
        </Text>
      </View>
      {!disabled && <Icon name="chevron-forward" color="textTertiary" />}
    </RowButton>
  );
}

/** `options` is undefined while the homeserver is unreachable, which disables every method. */
export function VerificationMethods({
  options
}: {
  options?: RecoveryOptions;
}) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "security.verifyDevice"
  });
  const navigation = useNavigation();
  const { verification } = useSession().security;
  return (
    <View>
      <SettingsGroup>
        <MethodRow
          icon="happy-outline"
          tint="amber"
          title={t("compareEmoji")}
          hint={t(
            options?.hasOtherVerifiedDevice === false
              ? "noOtherDevice"
              : "compareEmojiHint"
          )}
          disabled={!options?.hasOtherVerifiedDevice}
          onPress={() => void verification.startVerification()}
        />
        <MethodRow
          icon="key-outline"
          tint="blue"
          title={t("enterKey")}
          hint={t(options?.hasRecoveryKey === false ? "noKey" : "enterKeyHint")}
          disabled={!options?.hasRecoveryKey}
          onPress={() => navigation.navigate("EnterRecoveryKey")}
        />
      </SettingsGroup>
      {options && (
        <View style={styles.reset}>
          <InlineButton
            label={t("reset")}
            onPress={() =>
              navigation.navigate("CreateRecoveryKey", { mode: "reset" })
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg
  },
  text: { flex: 1 },
  reset: {
    alignItems: "center",
    marginTop: spacing.xs,
    marginBottom: -spacing.md
  }
});
