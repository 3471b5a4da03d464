import type { Network } from "@sheaf/core/bridges";
import type { ScheduledMessageFields } from "@sheaf/core/scheduling";
import type { ThreadSummary } from "@sheaf/core/threads";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentTime } from "../../../app/hooks";
import { getNetworkName, NetworkTile } from "../../../components/network";
import { TimePickerSheet } from "../../../components/time-picker";
import {
  IconTile,
  ModalSheet,
  SettingsGroup,
  SettingsRow,
  SheetOption,
  TextField
} from "../../../components/ui";
import { formatDateTime } from "../../../i18n/date-formats";
import { formatRoomHandle } from "../../composer/reply-options";
import { getChatTitle } from "../schedule-labels";

export interface ScheduleFormValues extends ScheduledMessageFields {
  network: Network;
}

interface ScheduleFieldsProps {
  thread: ThreadSummary | null;
  values: ScheduleFormValues;
  autoFocus?: boolean;
  onChange: (changes: Partial<ScheduleFormValues>) => void;
}

export function ScheduleFields({
  thread,
  values,
  autoFocus,
  onChange
}: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const nowTs = useCurrentTime();
  const [sheet, setSheet] = useState<"network" | "time" | null>(null);
  const rooms = thread?.rooms ?? [];
  const closeSheet = () => setSheet(null);

  function applySelection(changes: Partial<ScheduleFormValues>) {
    closeSheet();
    onChange(changes);
  }

  return (
    <>
      <TextField
        multiline
        autoFocus={autoFocus}
        label={
          thread
            ? t("scheduled.editor.text", { chat: getChatTitle(thread) })
            : t("composer.inputLabel")
        }
        icon="chatbubble-outline"
        placeholder={t("composer.placeholder", {
          network: getNetworkName(values.network)
        })}
        value={values.body}
        onChangeText={body => onChange({ body })}
      />
      <SettingsGroup>
        <SettingsRow
          leading={<IconTile icon="swap-horizontal" tint="blue" />}
          title={t("scheduled.editor.network")}
          value={getNetworkName(values.network)}
          onPress={rooms.length > 1 ? () => setSheet("network") : undefined}
        />
        <SettingsRow
          leading={<IconTile icon="time-outline" tint="green" />}
          title={t("scheduled.editor.time")}
          value={formatDateTime(values.sendAt, nowTs)}
          onPress={() => setSheet("time")}
        />
      </SettingsGroup>
      <ModalSheet
        visible={sheet === "network"}
        title={t("scheduled.editor.network")}
        onClose={closeSheet}
      >
        {rooms.map(room => {
          const { roomId, network, bridgeState } = room;
          const handle = formatRoomHandle(room);
          return (
            <SheetOption
              key={roomId}
              label={getNetworkName(network)}
              description={
                bridgeState === "connected"
                  ? handle
                  : t("composer.sheet.notConnected", { handle })
              }
              leading={<NetworkTile network={network} />}
              selected={roomId === values.roomId}
              onPress={() => applySelection({ roomId, network })}
            />
          );
        })}
      </ModalSheet>
      <TimePickerSheet
        visible={sheet === "time"}
        title={t("scheduled.editor.time")}
        confirmLabel={t("scheduled.editor.setTime")}
        initialTs={values.sendAt}
        onSelect={sendAt => applySelection({ sendAt })}
        onClose={closeSheet}
      />
    </>
  );
}
