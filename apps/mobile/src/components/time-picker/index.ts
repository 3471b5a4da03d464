export { getNextHourTs, type TimePreset } from "./time-presets";
export * from "./TimePickerSheet";
