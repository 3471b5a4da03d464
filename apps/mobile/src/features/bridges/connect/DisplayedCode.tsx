import type { DisplayStep, LoginAttempt } from "@sheaf/core/bridge-management";
import type { Network } from "@sheaf/core/bridges";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useIsServerReachable, useObservable } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import { Banner, Button, BusyLine, Icon, Text } from "../../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  lightTheme,
  MONOSPACE_FONT,
  radii,
  spacing
} from "../../../theme";
import { CopyButton } from "../CopyButton";
import { formatBotText } from "./bot-text";
import { isPairingCodeFlow } from "./FlowChoice";
import { LoginGuide } from "./LoginGuide";
import { QrCode } from "./QrCode";

export const CODE_SIZE = 240;
const FRAME_SIZE = CODE_SIZE + 2 * spacing.xxl;

interface DisplayedCodeProps {
  attempt: LoginAttempt;
  step: DisplayStep;
  network: Network;
}

/** A QR code, pairing code or emoji for the network's own app. */
export function DisplayedCode({ attempt, step, network }: DisplayedCodeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, value, instruction } = step;

  // Without sync the app would miss the code's replacement.
  if (!useIsServerReachable()) {
    return (
      <CodePlaceholder>
        <Icon name="cloud-offline-outline" size={iconSizes.large} />
        <Text variant="snippet" color="textSecondary" align="center">
          {t("connect.offline")}
        </Text>
      </CodePlaceholder>
    );
  }
  return (
    <>
      {instruction !== null && (
        <Text variant="label" align="center">
          {formatBotText(instruction)}
        </Text>
      )}
      {kind === "qrCode" ? (
        <View
          accessible
          role="img"
          aria-label={t("connect.qrCode")}
          style={[styles.frame, styles.qrCode]}
        >
          <QrCode value={value} size={CODE_SIZE} />
        </View>
      ) : (
        <View style={styles.codeColumn}>
          <View style={styles.codeBlock}>
            <Text
              selectable
              variant="headline"
              align="center"
              style={styles[kind]}
            >
              {value}
            </Text>
          </View>
          {kind === "pairingCode" && <CopyButton text={value} />}
        </View>
      )}
      <LoginGuide network={network} kind={kind} />
      {kind === "qrCode" ? (
        <SamePhoneOption attempt={attempt} network={network} />
      ) : (
        <BusyLine
          label={t("connect.waitingForApp", {
            network: getNetworkName(network)
          })}
        />
      )}
    </>
  );
}

/** A phone cannot scan its own screen. */
function SamePhoneOption({
  attempt,
  network
}: Omit<DisplayedCodeProps, "step">) {
  const { t } = useTranslation();
  const pairingFlow = useObservable(attempt.progress).flows.find(flow =>
    isPairingCodeFlow(network, flow)
  );
  return pairingFlow ? (
    <Button
      label={t("connect.usePairingCode")}
      icon="keypad-outline"
      variant="secondary"
      onPress={() => attempt.selectFlow(pairingFlow.id)}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="phone-portrait-outline"
      message={t("connect.otherDevice", { network: getNetworkName(network) })}
    />
  );
}

/** A frame of the same size as a QR code. */
export function CodePlaceholder({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.frame, styles.placeholder]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: FRAME_SIZE,
    minHeight: FRAME_SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.group
  },
  // Scanners need a light margin in both themes.
  qrCode: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: lightTheme.colors.cardBackground
  },
  placeholder: {
    gap: spacing.sm,
    padding: spacing.xxl,
    backgroundColor: colors.controlBackground
  },
  codeColumn: { gap: spacing.md },
  codeBlock: {
    padding: spacing.xxl,
    borderRadius: radii.group,
    backgroundColor: colors.primaryContainer
  },
  pairingCode: { fontFamily: MONOSPACE_FONT, letterSpacing: 4 },
  emoji: { fontSize: 72, lineHeight: 96 }
}));
