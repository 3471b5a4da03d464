import type { SendState } from "@sheaf/core/messages";
import { StyleSheet, View } from "react-native";
import { Icon, Spinner } from "../../components/ui";
import { iconSizes, type ColorToken } from "../../theme";

const ICON_NAMES = {
  queued: "time-outline",
  sent: "checkmark",
  read: "checkmark-done",
  failed: "alert-circle",
  undelivered: "alert-circle"
} as const;

/** iOS has no spinner smaller than 20. */
const SPINNER_SCALE = 0.6;

interface SendStateIconProps {
  sendState: SendState | "read";
  color: ColorToken;
}

export function SendStateIcon({ sendState, color }: SendStateIconProps) {
  return sendState === "sending" ? (
    <View aria-hidden style={styles.spinner}>
      <Spinner color={color} />
    </View>
  ) : (
    <Icon name={ICON_NAMES[sendState]} size={iconSizes.inline} color={color} />
  );
}

const styles = StyleSheet.create({
  spinner: {
    width: iconSizes.inline,
    height: iconSizes.inline,
    alignItems: "center",
    justifyContent: "center",
    transform: [{ scale: SPINNER_SCALE }]
  }
});
