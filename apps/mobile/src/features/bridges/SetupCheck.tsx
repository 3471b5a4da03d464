import type { SetupFinding } from "@sheaf/core/bridge-management";
import type { Bridge } from "@sheaf/core/bridges";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSession } from "../../app/hooks";
import { IconTile, SettingsGroup, Text } from "../../components/ui";
import {
  createThemedStyles,
  MONOSPACE_FONT,
  radii,
  spacing
} from "../../theme";
import { CopyButton } from "./CopyButton";
import { DetailRow } from "./DetailRow";

const STATUS_TILES = {
  on: { icon: "checkmark", tint: "green" },
  off: { icon: "warning-outline", tint: "amber" },
  unknown: { icon: "help", tint: "blue" }
} as const;

export function SetupCheck({
  botUserId,
  checkedTs
}: Pick<Bridge, "botUserId" | "checkedTs">) {
  const { t } = useTranslation();
  const { bridges } = useSession();
  // The evidence changes with rooms and messages, and with each status query.
  const { data: findings } = useQuery({
    queryKey: ["inbox", "setupFindings", botUserId, checkedTs],
    queryFn: () => bridges.getSetupFindings(botUserId),
    placeholderData: keepPreviousData,
    gcTime: 0
  });
  if (!findings) return null;
  return (
    <SettingsGroup label={t("bridges.setup.title")}>
      {findings.map(finding => (
        <FindingRow key={finding.topic} {...finding} />
      ))}
    </SettingsGroup>
  );
}

function FindingRow({ topic, status, owner, setting }: SetupFinding) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <DetailRow
        leading={<IconTile {...STATUS_TILES[status]} />}
        title={t(`bridges.setup.${topic}.title`)}
        detail={
          status === "unknown"
            ? t("bridges.setup.unknown")
            : t(`bridges.setup.${topic}.${status}`)
        }
        expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          <Text variant="footnote">{t(`bridges.setup.owners.${owner}`)}</Text>
          <ScrollView horizontal style={styles.block}>
            <Text selectable variant="footnote" style={styles.setting}>
              {setting}
            </Text>
          </ScrollView>
          <Text selectable variant="footnote" color="textSecondary">
            {t(`bridges.setup.${topic}.note`)}
          </Text>
          <CopyButton text={setting} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  details: {
    gap: spacing.smPlus,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.mdPlus
  },
  block: {
    borderRadius: radii.banner,
    backgroundColor: colors.controlBackground
  },
  setting: { padding: spacing.md, fontFamily: MONOSPACE_FONT }
}));
