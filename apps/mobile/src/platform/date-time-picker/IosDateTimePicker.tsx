import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import { useTheme } from "../../theme";
import type { DateTimePickerProps } from "./types";

export function IosDateTimePicker({
  ts,
  minimumTs,
  onChange
}: DateTimePickerProps) {
  const { colors } = useTheme();
  return (
    // The wheels of the spinner display would compete with a sheet's drag gesture.
    <NativeDateTimePicker
      mode="datetime"
      display="inline"
      accentColor={colors.linkText}
      value={new Date(ts)}
      minimumDate={new Date(minimumTs)}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
