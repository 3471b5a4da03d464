import type { PushMode, UnifiedPushChannel } from "@sheaf/core/push";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
  useForegroundEffect,
  useObservable,
  useSession
} from "../../app/hooks";
import {
  Banner,
  IconTile,
  SettingsGroup,
  Spinner,
  useSnackbar
} from "../../components/ui";
import { CompactRow } from "../../components/CompactRow";

interface PushChoice {
  pushMode: PushMode;
  distributorId?: string;
}

function usePushChoice(channel: UnifiedPushChannel) {
  const { t } = useTranslation();
  const { preferences, push } = useSession();
  const showSnackbar = useSnackbar();
  const { data: distributors, refetch } = useQuery({
    queryKey: ["pushDistributors"],
    queryFn: () => channel.listDistributors(),
    gcTime: 0
  });
  useForegroundEffect(() => void refetch());
  const choiceMutation = useMutation({
    async mutationFn({ pushMode, distributorId }: PushChoice) {
      if (distributorId) await channel.selectDistributor(distributorId);
      preferences.updatePreferences({ pushMode });
      await Promise.all([refetch(), push.updateRegistration()]);
    },
    onError: () => showSnackbar({ message: t("notifications.changeFailed") })
  });
  return { distributors, choiceMutation };
}

export function PushModeGroups({ channel }: { channel: UnifiedPushChannel }) {
  const { t } = useTranslation();
  const { preferences, push } = useSession();
  const { pushMode } = useObservable(preferences);
  const keepsConnection = useObservable(push.keepsConnection);
  const { distributors, choiceMutation } = usePushChoice(channel);
  const usesUnifiedPush = pushMode === "unifiedpush";
  const defaultDistributor =
    distributors?.find(({ isSelected }) => isSelected) ?? distributors?.[0];
  const hasNoDistributor = distributors?.length === 0;
  const spinner = choiceMutation.isPending && <Spinner />;
  const chooseUnifiedPush = (distributorId: string | undefined) =>
    choiceMutation.mutate({ pushMode: "unifiedpush", distributorId });

  return (
    <>
      <SettingsGroup
        label={t("notifications.delivery")}
        footer={t("notifications.privacyNote")}
      >
        <CompactRow
          leading={<IconTile icon="sync-outline" tint="green" />}
          title={t("notifications.modes.sync.title")}
          subtitle={t("notifications.modes.sync.description")}
          trailing={!usesUnifiedPush && spinner}
          selected={!usesUnifiedPush}
          onPress={() => choiceMutation.mutate({ pushMode: "sync" })}
        />
        <CompactRow
          leading={<IconTile icon="flash-outline" tint="amber" />}
          title={t("notifications.modes.unifiedpush.title")}
          subtitle={t(
            hasNoDistributor
              ? "notifications.noDistributor"
              : "notifications.modes.unifiedpush.description"
          )}
          selected={usesUnifiedPush}
          disabled={!defaultDistributor}
          onPress={() => chooseUnifiedPush(defaultDistributor?.id)}
        />
      </SettingsGroup>
      {usesUnifiedPush && keepsConnection && !choiceMutation.isPending && (
        <Banner
          tone="warning"
          icon="warning-outline"
          message={t("notifications.fallback")}
        />
      )}
      {usesUnifiedPush && defaultDistributor && (
        <SettingsGroup label={t("notifications.distributor")}>
          {distributors?.map(({ id, name, isSelected }) => (
            <CompactRow
              key={id}
              leading={<IconTile icon="radio-outline" tint="cyan" />}
              title={name}
              trailing={isSelected && spinner}
              selected={isSelected}
              onPress={() => chooseUnifiedPush(id)}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
