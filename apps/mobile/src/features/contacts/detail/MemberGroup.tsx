import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../../app/hooks";
import {
  Avatar,
  Banner,
  SettingsGroup,
  Spinner,
  Text
} from "../../../components/ui";
import { avatarSizes } from "../../../theme";
import { CompactRow } from "../../../components/CompactRow";
import { IconCircle } from "../IconCircle";

const INITIAL_ROW_COUNT = 10;
const ADDED_ROW_COUNT = 100;

interface MemberGroupProps {
  roomId: string;
  /** False in a portal, where a member's Matrix ID means nothing to the user. */
  showsUserIds: boolean;
}

/** Shows the stored members until the homeserver has listed all of them. */
export function MemberGroup({ roomId, showsUserIds }: MemberGroupProps) {
  const { t } = useTranslation();
  const { contacts } = useSession();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const storedQuery = useQuery({
    queryKey: ["thread", roomId, "groupMembers"],
    queryFn: () => contacts.getGroupMembers(roomId)
  });
  const serverQuery = useQuery({
    queryKey: ["groupMembers", roomId],
    queryFn: () => contacts.fetchGroupMembers(roomId),
    staleTime: 0
  });
  const members = serverQuery.data ?? storedQuery.data ?? [];
  return (
    <>
      {members.length > 0 && (
        <SettingsGroup
          label={
            serverQuery.data
              ? t("contacts.group.memberCount", { count: members.length })
              : t("contacts.group.members")
          }
        >
          {members
            .slice(0, rowCount)
            .map(({ userId, name, avatarUrl, role }) => (
              <CompactRow
                key={userId}
                leading={
                  <Avatar
                    name={name}
                    colorKey={userId}
                    mxcUrl={avatarUrl}
                    size={avatarSizes.compact}
                  />
                }
                title={name}
                subtitle={showsUserIds ? userId : undefined}
                trailing={
                  role !== "member" && (
                    <Text variant="footnote" color="textSecondary">
                      {t(`contacts.group.roles.${role}`)}
                    </Text>
                  )
                }
              />
            ))}
          {members.length > rowCount && (
            <CompactRow
              leading={<IconCircle icon="chevron-down" />}
              title={t("contacts.group.showMore")}
              onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
            />
          )}
        </SettingsGroup>
      )}
      {serverQuery.isLoading && <Spinner />}
      {serverQuery.isLoadingError && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t("contacts.group.incomplete")}
          action={{
            label: t("common.retry"),
            onPress: () => void serverQuery.refetch()
          }}
        />
      )}
    </>
  );
}
