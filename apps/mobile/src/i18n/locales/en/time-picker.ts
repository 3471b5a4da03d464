export const timePicker = {
  inOneHour: "In 1 hour",
  thisEvening: "This evening",
  tomorrowMorning: "Tomorrow morning",
  pickTime: "Pick a time",
  tooEarly: "Choose a time at least one minute from now",
  dateAndTime: "{{date}} at {{time}}"
} as const;
