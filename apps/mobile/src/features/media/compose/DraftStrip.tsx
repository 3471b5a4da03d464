import {
  getOutgoingKind,
  type OutgoingAttachment
} from "@sheaf/core/attachments";
import { Image, Pressable, ScrollView, StyleSheet } from "react-native";
import { Icon } from "../../../components/ui";
import {
  createThemedStyles,
  iconSizes,
  pressedStyle,
  radii,
  spacing
} from "../../../theme";
import { getFileIcon } from "../media-labels";

interface DraftStripProps {
  drafts: OutgoingAttachment[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function DraftStrip({
  drafts,
  selectedIndex,
  onSelect
}: DraftStripProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {drafts.map((draft, index) => (
        <Pressable
          key={draft.file.uri}
          role="tab"
          aria-label={draft.file.fileName}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={({ pressed }) => [
            styles.thumbnail,
            index === selectedIndex && styles.selected,
            pressed && pressedStyle
          ]}
        >
          {getOutgoingKind(draft) === "image" ? (
            <Image
              source={{ uri: draft.file.uri }}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon
              name={getFileIcon(draft.file.mimeType)}
              size={iconSizes.bar}
            />
          )}
        </Pressable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xsPlus },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.mediaBackground,
    backgroundColor: colors.controlBackground
  },
  selected: { borderColor: colors.linkText }
}));
