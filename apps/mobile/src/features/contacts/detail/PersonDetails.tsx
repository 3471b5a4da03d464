import { useNavigation } from "@react-navigation/native";
import type { Contact } from "@sheaf/core/contacts";
import { useTranslation } from "react-i18next";
import { formatNetworkNames } from "../../../components/network";
import { Banner } from "../../../components/ui";
import { SharedMediaGroup } from "../../media/shared/SharedMediaGroup";
import { BlockButton } from "./BlockButton";
import { EncryptionGroup } from "./EncryptionGroup";
import { IdentityGroup } from "./IdentityGroup";
import { LookupGroup } from "./LookupGroup";
import { ProfileHeader } from "./ProfileHeader";
import { ReplyNetworkGroup } from "./ReplyNetworkGroup";

export function PersonDetails({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { thread, identities, nickname, blockState } = contact;
  const threadId = thread.id;
  const networkCount = thread.networks.length;
  return (
    <>
      <ProfileHeader
        thread={thread}
        subtitle={
          networkCount > 1
            ? t("contacts.detail.networkCount", { count: networkCount })
            : t("contacts.detail.singleNetwork", {
                network: formatNetworkNames(thread.networks)
              })
        }
        actions={[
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
            icon: "pricetag-outline",
            label: t("contacts.nickname.title"),
            onPress: () =>
              navigation.navigate("Nickname", { threadId, nickname })
          },
          {
            icon: "time-outline",
            label: t("scheduled.title"),
            onPress: () => navigation.navigate("ThreadSchedule", { threadId })
          }
        ]}
      />
      {blockState === "blocked" && (
        <Banner
          tone="warning"
          icon="ban-outline"
          message={t("contacts.block.blocked")}
        />
      )}
      <IdentityGroup contact={contact} />
      {networkCount > 1 && <ReplyNetworkGroup thread={thread} />}
      <SharedMediaGroup threadId={threadId} />
      <EncryptionGroup identities={identities} />
      <LookupGroup contact={contact} />
      {blockState !== "unavailable" && (
        <BlockButton thread={thread} isBlocked={blockState === "blocked"} />
      )}
    </>
  );
}
