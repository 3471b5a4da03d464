import {
  isReactionAllowed,
  isSameReaction,
  type Message
} from "@sheaf/core/messages";
import { applySkinTone } from "@sheaf/core/rich-text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useObservable, useSession } from "../../../app/hooks";
import { IconButton } from "../../../components/ui";
import { createThemedStyles, radii, spacing } from "../../../theme";
import { useRoomFeatures } from "../useRoomFeatures";
import { EmojiButton } from "./EmojiButton";

const QUICK_KEYS = ["👍", "❤️", "😂", "😮", "😢", "🙏"];

interface QuickReactionsProps {
  message: Message;
  onSelect: (key: string) => void;
  onOpenPicker: () => void;
}

export function QuickReactions({
  message,
  onSelect,
  onOpenPicker
}: QuickReactionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const features = useRoomFeatures(message.roomId);
  const { emojiSkinTone } = useObservable(useSession().preferences);
  const { allowedReactions } = features;
  // Where a network refuses one of the usual six, the start of its own list fills in.
  const keys = allowedReactions
    ? [
        ...QUICK_KEYS.filter(key => isReactionAllowed(features, key)),
        ...allowedReactions.filter(
          key => !QUICK_KEYS.some(quickKey => isSameReaction(quickKey, key))
        )
      ]
    : QUICK_KEYS.map(key => applySkinTone(key, emojiSkinTone));

  return (
    <View style={styles.row}>
      {keys.slice(0, QUICK_KEYS.length).map(key => (
        <EmojiButton
          key={key}
          emoji={key}
          selected={message.reactions.some(
            reaction => reaction.isOwn && isSameReaction(reaction.key, key)
          )}
          onPress={() => onSelect(key)}
        />
      ))}
      <View style={styles.pickerButton}>
        <IconButton
          icon="add"
          label={t("thread.reactions.more")}
          onPress={onOpenPicker}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    // Seven targets need more than the content width of a small phone.
    marginHorizontal: -spacing.smPlus,
    paddingBottom: spacing.md
  },
  pickerButton: {
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground
  }
}));
