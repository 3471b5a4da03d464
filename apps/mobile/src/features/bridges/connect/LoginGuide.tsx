import type { DisplayStep } from "@sheaf/core/bridge-management";
import type { Network } from "@sheaf/core/bridges";
import { View } from "react-native";
import { Text } from "../../../components/ui";
import { i18n } from "../../../i18n";
import { createThemedStyles, radii, spacing } from "../../../theme";

interface LoginGuideProps {
  network: Network;
  kind: DisplayStep["kind"];
}

function getGuideText({ network, kind }: LoginGuideProps): string | null {
  if (kind === "pairingCode" && network === "whatsapp")
    return i18n.t("connect.guides.pairingCode.whatsapp");
  if (
    kind === "qrCode" &&
    (network === "whatsapp" || network === "signal" || network === "telegram")
  )
    return i18n.t(`connect.guides.qrCode.${network}`);
  return null;
}

/** The numbered steps to take in the network's own app, where they are known. */
export function LoginGuide(props: LoginGuideProps) {
  const styles = useStyles();
  const guideText = getGuideText(props);
  if (!guideText) return null;
  return (
    <View style={styles.guide}>
      {guideText.split("\n").map((line, index) => (
        <View accessible key={line} style={styles.step}>
          <View style={styles.number}>
            <Text variant="caption" weight="700" color="linkText">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{line}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guide: { gap: spacing.smPlus, paddingHorizontal: spacing.md },
  step: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer
  },
  text: { flex: 1, paddingTop: 1 }
}));
