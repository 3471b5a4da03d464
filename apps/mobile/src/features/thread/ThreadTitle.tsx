import type { Thread } from "@sheaf/core/threads";
import { StyleSheet, View } from "react-native";
import { formatNetworkNames } from "../../components/network";
import { Avatar, Text } from "../../components/ui";
import { avatarSizes, spacing } from "../../theme";
import { getThreadTitle } from "./thread-title";

/** The avatar, name and networks in a thread's header. */
export function ThreadTitle({ thread }: { thread: Thread }) {
  return (
    <View style={styles.title}>
      <Avatar
        name={thread.title}
        colorKey={thread.id}
        mxcUrl={thread.avatarUrl}
        size={avatarSizes.header}
        isGroup={thread.kind === "group"}
      />
      <View style={styles.lines}>
        <Text role="heading" variant="itemTitle" weight="800" numberOfLines={1}>
          {getThreadTitle(thread)}
        </Text>
        <Text
          variant="caption"
          weight="500"
          color="textSecondary"
          numberOfLines={1}
        >
          {formatNetworkNames(thread.networks)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.smPlus
  },
  lines: { flex: 1 }
});
