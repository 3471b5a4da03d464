import { useNavigation } from "@react-navigation/native";
import type { Contact } from "@sheaf/core/contacts";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text, type Action, type IconName } from "../../../components/ui";
import { avatarSizes, pressedStyle, spacing } from "../../../theme";
import { getThreadTitle } from "../../thread/thread-title";
import { IconCircle } from "../IconCircle";
import { ThreadAvatar } from "../../../components/ThreadAvatar";

type ProfileAction = Action & { icon: IconName };

function useProfileActions({ thread, nickname }: Contact): ProfileAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadId = thread.id;
  const actions: ProfileAction[] = [
    {
      icon: "chatbubble-outline",
      label: t("contacts.detail.message"),
      onPress: () => navigation.goBack()
    },
    {
      icon: "search-outline",
      label: t("search.title"),
      onPress: () => navigation.navigate("Search", { threadId })
    },
    {
      icon: "time-outline",
      label: t("scheduled.title"),
      onPress: () => navigation.navigate("ThreadSchedule", { threadId })
    }
  ];
  if (thread.kind === "direct")
    actions.push({
      icon: "pricetag-outline",
      label: t("contacts.nickname.title"),
      onPress: () => navigation.navigate("Nickname", { threadId, nickname })
    });
  return actions;
}

interface ProfileHeaderProps {
  contact: Contact;
  subtitle: string;
}

export function ProfileHeader({ contact, subtitle }: ProfileHeaderProps) {
  const { thread } = contact;
  const actions = useProfileActions(contact);
  return (
    <View style={styles.header}>
      <ThreadAvatar thread={thread} size={avatarSizes.profile} />
      <Text
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={4}
        style={styles.name}
      >
        {getThreadTitle(thread)}
      </Text>
      <Text variant="snippet" color="textSecondary" align="center">
        {subtitle}
      </Text>
      <View style={styles.actions}>
        {actions.map(({ icon, label, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [styles.action, pressed && pressedStyle]}
          >
            <IconCircle large icon={icon} />
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.xxs, paddingBottom: spacing.xs },
  name: { marginTop: spacing.smPlus },
  actions: {
    flexDirection: "row",
    alignSelf: "stretch",
    flexWrap: "wrap",
    gap: spacing.sm,
    justifyContent: "center",
    marginTop: spacing.lg
  },
  action: { minWidth: 68, alignItems: "center", gap: spacing.xsPlus }
});
