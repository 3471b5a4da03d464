import { StyleSheet, View } from "react-native";
import { useSession } from "../../app/hooks";
import { Avatar, Text } from "../../components/ui";
import { avatarSizes, spacing } from "../../theme";
import { OwnTrustPill } from "../security/TrustPill";
import { useOwnProfile } from "./useOwnProfile";

export function ProfileSummary() {
  const { userId } = useSession().account;
  const { data: profile } = useOwnProfile();
  const name = profile?.displayName || userId.slice(1, userId.indexOf(":"));
  return (
    <View style={styles.summary}>
      <Avatar
        name={name}
        colorKey={userId}
        mxcUrl={profile?.avatarUrl ?? null}
        size={avatarSizes.profile}
      />
      <Text
        variant="headline"
        align="center"
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Text>
      <Text
        selectable
        variant="snippet"
        color="textSecondary"
        align="center"
        style={styles.userId}
      >
        {userId}
      </Text>
      <OwnTrustPill />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    gap: spacing.xxs,
    paddingBottom: spacing.xs
  },
  name: { marginTop: spacing.smPlus },
  userId: { marginBottom: spacing.xsPlus }
});
