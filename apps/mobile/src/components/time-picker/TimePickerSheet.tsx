import { hasMinimumLeadTime } from "@sheaf/core/scheduling";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCurrentTime, usePlatform } from "../../app/hooks";
import { formatDateTime } from "../../i18n/date-formats";
import { spacing } from "../../theme";
import { Banner, Button, Icon, ModalSheet, SheetOption } from "../ui";
import {
  getNextHourTs,
  listDefaultPresets,
  type TimePreset
} from "./time-presets";

interface TimeChoicesProps {
  /** The button below the date and time picker. */
  confirmLabel: string;
  /** Replaces "In 1 hour", "This evening" and "Tomorrow morning". Past ones are hidden. */
  presets?: TimePreset[];
  /** The picker's first value, unless it has passed. Defaults to the next full hour. */
  initialTs?: number;
  /** Called with a time at least one minute ahead. Must set `visible` to false. */
  onSelect: (ts: number) => void;
}

interface TimePickerSheetProps extends TimeChoicesProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** Asks for a time in the future. */
export function TimePickerSheet({
  visible,
  title,
  onClose,
  ...choicesProps
}: TimePickerSheetProps) {
  return (
    <ModalSheet visible={visible} title={title} onClose={onClose}>
      <TimeChoices {...choicesProps} />
    </ModalSheet>
  );
}

function TimeChoices({
  confirmLabel,
  presets,
  initialTs = 0,
  onSelect
}: TimeChoicesProps) {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = usePlatform();
  const nowTs = useCurrentTime();
  const [pickedTs, setPickedTs] = useState<number | null>(null);
  const [isTooEarly, setIsTooEarly] = useState(false);

  function selectTime(ts: number) {
    if (hasMinimumLeadTime(ts, clock.getTime())) onSelect(ts);
    else setIsTooEarly(true);
  }

  function pickTime(ts: number) {
    setPickedTs(ts);
    setIsTooEarly(false);
  }

  const errorBanner = isTooEarly && (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={t("timePicker.tooEarly")}
    />
  );

  if (pickedTs !== null) {
    return (
      <View style={styles.picker}>
        <DateTimePicker ts={pickedTs} minimumTs={nowTs} onChange={pickTime} />
        {errorBanner}
        <Button label={confirmLabel} onPress={() => selectTime(pickedTs)} />
      </View>
    );
  }

  return (
    <>
      {(presets ?? listDefaultPresets(nowTs))
        .filter(({ ts }) => hasMinimumLeadTime(ts, nowTs))
        .map(({ label, icon, ts }) => (
          <SheetOption
            key={label}
            label={label}
            description={formatDateTime(ts, nowTs)}
            leading={<Icon name={icon} />}
            onPress={() => selectTime(ts)}
          />
        ))}
      <SheetOption
        label={t("timePicker.pickTime")}
        leading={<Icon name="calendar-outline" />}
        onPress={() =>
          pickTime(initialTs > nowTs ? initialTs : getNextHourTs(nowTs))
        }
      />
      {errorBanner}
    </>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.md } });
