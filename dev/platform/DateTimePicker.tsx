import type { DateTimePickerProps } from "@sheaf/mobile/src/platform/date-time-picker/types";
import { radii, spacing, typography, useTheme } from "@sheaf/mobile/src/theme";
import moment from "moment";

/** The browser's own date and time field. */
export function DateTimePicker({ ts, onChange }: DateTimePickerProps) {
  const { colors } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={moment(ts).format(moment.HTML5_FMT.DATETIME_LOCAL)}
      onChange={({ target }) => {
        if (target.value) onChange(Date.parse(target.value));
      }}
      style={{
        padding: spacing.lg,
        border: "none",
        borderRadius: radii.field,
        font: `${typography.field.fontSize}px system-ui`,
        color: colors.textPrimary,
        backgroundColor: colors.controlBackground,
        colorScheme: "light dark"
      }}
    />
  );
}
