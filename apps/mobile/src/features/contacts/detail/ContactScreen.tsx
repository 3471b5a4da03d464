import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../../app/hooks";
import {
  LoadErrorView,
  PageContent,
  Screen,
  ScreenStateView,
  SkeletonPulse,
  StackHeader
} from "../../../components/ui";
import type { RootScreenProps } from "../../../navigation/routes";
import {
  avatarSizes,
  createThemedStyles,
  radii,
  spacing
} from "../../../theme";
import { GroupDetails } from "./GroupDetails";
import { PersonDetails } from "./PersonDetails";

/** The details of a person or a group. It is pushed on top of their thread. */
export function ContactScreen({
  route,
  navigation
}: RootScreenProps<"Contact">) {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const { contacts } = useSession();
  const {
    data: contact,
    isLoadingError,
    refetch
  } = useQuery({
    queryKey: ["thread", threadId, "contact"],
    queryFn: () => contacts.getContact(threadId),
    gcTime: 0
  });

  function renderContent() {
    if (contact === null) {
      return (
        <ScreenStateView
          icon="chatbubble-outline"
          title={t("contacts.detail.missing")}
          action={{
            label: t("common.back"),
            onPress: () => navigation.popToTop()
          }}
        />
      );
    }
    if (isLoadingError) {
      return (
        <LoadErrorView title={t("contacts.detail.error")} onRetry={refetch} />
      );
    }
    return (
      <PageContent>
        {!contact && <ContactSkeleton />}
        {contact?.thread.kind === "direct" && (
          <PersonDetails contact={contact} />
        )}
        {contact?.thread.kind === "group" && <GroupDetails contact={contact} />}
      </PageContent>
    );
  }

  return (
    <Screen>
      <StackHeader
        title={
          contact
            ? t(`contacts.detail.titles.${contact.thread.kind}`)
            : undefined
        }
        onBack={() => navigation.goBack()}
      />
      {renderContent()}
    </Screen>
  );
}

function ContactSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonPulse style={styles.skeleton}>
      <View style={styles.avatar} />
      <View style={styles.row} />
      <View style={styles.row} />
    </SkeletonPulse>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  skeleton: { gap: spacing.lg },
  avatar: {
    width: avatarSizes.profile,
    height: avatarSizes.profile,
    alignSelf: "center",
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground
  },
  row: {
    height: 58,
    borderRadius: radii.group,
    backgroundColor: colors.controlBackground
  }
}));
