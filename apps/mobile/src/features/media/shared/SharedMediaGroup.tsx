import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconTile, SettingsGroup, SettingsRow } from "../../../components/ui";
import { spacing } from "../../../theme";
import { MediaTile } from "./MediaTile";
import { useSharedMedia } from "./useSharedMedia";

const TILE_COUNT = 4;

/** A thread's latest photos and videos, above the row that lists all of its attachments. */
export function SharedMediaGroup({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: messages = [] } = useSharedMedia(threadId, "media");
  return (
    <SettingsGroup label={t("media.shared.title")}>
      <View>
        {messages.length > 0 && (
          <View style={styles.tiles}>
            {messages.slice(0, TILE_COUNT).map(message => (
              <View key={message.key} style={styles.cell}>
                <MediaTile message={message} />
              </View>
            ))}
          </View>
        )}
        <SettingsRow
          leading={<IconTile icon="images-outline" tint="purple" />}
          title={t("media.shared.showAll")}
          onPress={() => navigation.navigate("SharedMedia", { threadId })}
        />
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: "row",
    paddingHorizontal: spacing.mdPlus,
    paddingTop: spacing.mdPlus
  },
  cell: { width: `${100 / TILE_COUNT}%` }
});
