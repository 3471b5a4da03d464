import { useNavigation } from "@react-navigation/native";
import type { Thread } from "@sheaf/core/threads";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { formatNetworkNames } from "../../components/network";
import { Text } from "../../components/ui";
import {
  avatarSizes,
  MIN_TOUCH_TARGET,
  pressedStyle,
  spacing
} from "../../theme";
import { ThreadAvatar } from "../../components/ThreadAvatar";
import { getThreadTitle } from "./thread-title";
import { useTypingLabel } from "./useTypingLabel";

/** The avatar, name and networks in a thread's header. A tap opens its details. */
export function ThreadTitle({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typingLabel = useTypingLabel(thread);
  return (
    <Pressable
      role="button"
      aria-label={t("contacts.detail.open", { name: getThreadTitle(thread) })}
      aria-valuetext={typingLabel ?? undefined}
      onPress={() => navigation.navigate("Contact", { threadId: thread.id })}
      style={({ pressed }) => [styles.title, pressed && pressedStyle]}
    >
      <ThreadAvatar thread={thread} size={avatarSizes.header} />
      <View style={styles.lines}>
        <Text role="heading" variant="itemTitle" weight="800" numberOfLines={1}>
          {getThreadTitle(thread)}
        </Text>
        <Text
          variant="caption"
          weight="500"
          color={typingLabel ? "linkText" : "textSecondary"}
          numberOfLines={1}
        >
          {typingLabel ?? formatNetworkNames(thread.networks)}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.smPlus,
    paddingVertical: spacing.xsPlus
  },
  // Keeps a right-to-left name beside the avatar.
  lines: { flex: 1, alignItems: "flex-start" }
});
