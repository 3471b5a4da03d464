import { getLocalpart } from "@sheaf/core/matrix";
import { StyleSheet, View } from "react-native";
import { useObservable, useSession } from "../../app/hooks";
import { Avatar, Text } from "../../components/ui";
import { avatarSizes, spacing } from "../../theme";
import { OwnTrustPill } from "../security/TrustPill";

export function ProfileSummary() {
  const session = useSession();
  const { userId } = session.account;
  const profile = useObservable(session.profile);
  const name = profile.displayName ?? getLocalpart(userId);
  return (
    <View style={styles.summary}>
      <Avatar
        name={name}
        colorKey={userId}
        mxcUrl={profile.avatarUrl}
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
  userId: { alignSelf: "stretch", marginBottom: spacing.xsPlus }
});
