import { isReactionAllowed, type Message } from "@sheaf/core/messages";
import { applySkinTone } from "@sheaf/core/rich-text";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useObservable, useSession } from "../../../app/hooks";
import { getNetworkName } from "../../../components/network";
import {
  IconButton,
  ModalSheet,
  SearchField,
  Text
} from "../../../components/ui";
import { iconSizes, spacing } from "../../../theme";
import { useRoomFeatures } from "../useRoomFeatures";
import {
  EMOJI_CATEGORIES,
  searchEmoji,
  type EmojiCategoryId
} from "./emoji-catalog";
import { EmojiButton } from "./EmojiButton";

const COLUMN_COUNT = 7;
const MAX_RESULT_COUNT = 20 * COLUMN_COUNT;
const TAB_SIZE = 32;
const SKIN_TONES = ["", "🏻", "🏼", "🏽", "🏾", "🏿"];

interface EmojiPickerSheetProps {
  message: Message;
  onSelect: (key: string) => void;
  onClose: () => void;
}

export function EmojiPickerSheet({
  onClose,
  ...pickerProps
}: EmojiPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <ModalSheet visible title={t("thread.emoji.title")} onClose={onClose}>
      <EmojiPicker {...pickerProps} />
    </ModalSheet>
  );
}

function SkinToneRow() {
  const { t } = useTranslation();
  const { preferences } = useSession();
  const { emojiSkinTone } = useObservable(preferences);
  return (
    <View style={styles.skinTones}>
      {SKIN_TONES.map((tone, index) => (
        <EmojiButton
          key={tone}
          emoji={applySkinTone("✋", tone)}
          label={t("thread.emoji.skinTone", { number: index + 1 })}
          selected={tone === emojiSkinTone}
          onPress={() => preferences.updatePreferences({ emojiSkinTone: tone })}
        />
      ))}
    </View>
  );
}

function EmojiPicker({
  message,
  onSelect
}: Omit<EmojiPickerSheetProps, "onClose">) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const features = useRoomFeatures(message.roomId);
  const { emojiSkinTone } = useObservable(useSession().preferences);
  const [query, setQuery] = useState("");
  const [categoryId, setCategoryId] =
    useState<EmojiCategoryId>("smileys_emotion");

  const isRestricted = features.allowedReactions !== null;
  const isBrowsing = query.trim() === "" && !isRestricted;
  const matches = useMemo(
    () =>
      searchEmoji(query).filter(({ emoji }) =>
        isReactionAllowed(features, emoji)
      ),
    [query, features]
  );
  const entries = isBrowsing
    ? matches.filter(entry => entry.categoryId === categoryId)
    : matches.slice(0, MAX_RESULT_COUNT);

  function getHeading() {
    if (entries.length === 0) return t("thread.emoji.noResults");
    if (isBrowsing) return t(`thread.emoji.categories.${categoryId}`);
    return isRestricted
      ? t("thread.emoji.allowed", { network: getNetworkName(message.network) })
      : t("thread.emoji.results");
  }

  return (
    // At full height, the search field stays above the keyboard however few results there are.
    <View style={[styles.picker, { minHeight: height }]}>
      <SearchField
        placeholder={t("thread.emoji.search")}
        value={query}
        onChangeText={setQuery}
      />
      {isBrowsing && (
        <View style={styles.tabs}>
          {EMOJI_CATEGORIES.map(({ id, icon }) => (
            <IconButton
              key={id}
              icon={icon}
              label={t(`thread.emoji.categories.${id}`)}
              variant={id === categoryId ? "primary" : "plain"}
              size={TAB_SIZE}
              iconSize={iconSizes.row}
              onPress={() => setCategoryId(id)}
            />
          ))}
        </View>
      )}
      {isBrowsing && categoryId === "people_body" && <SkinToneRow />}
      <Text role="heading" variant="caption" color="textSecondary">
        {getHeading()}
      </Text>
      <View style={styles.grid}>
        {entries.map(({ emoji, name }) => {
          const key = applySkinTone(emoji, isRestricted ? "" : emojiSkinTone);
          return (
            <View key={emoji} style={styles.cell}>
              <EmojiButton
                emoji={key}
                label={name}
                onPress={() => onSelect(key)}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  tabs: { flexDirection: "row", justifyContent: "space-between" },
  skinTones: { flexDirection: "row", justifyContent: "center" },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -spacing.smPlus
  },
  // Rounded down, so that a row never wraps one cell early.
  cell: {
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    alignItems: "center"
  }
});
