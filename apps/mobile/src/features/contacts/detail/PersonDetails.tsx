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
  const { thread, identities, blockState } = contact;
  const networkCount = thread.networks.length;
  return (
    <>
      <ProfileHeader
        contact={contact}
        subtitle={
          networkCount > 1
            ? t("contacts.detail.networkCount", { count: networkCount })
            : t("contacts.detail.singleNetwork", {
                network: formatNetworkNames(thread.networks)
              })
        }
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
      <SharedMediaGroup threadId={thread.id} />
      <EncryptionGroup identities={identities} />
      <LookupGroup contact={contact} />
      {blockState !== "unavailable" && (
        <BlockButton thread={thread} isBlocked={blockState === "blocked"} />
      )}
    </>
  );
}
