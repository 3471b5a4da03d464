export const formats = {
  /** Patterns for moment's `format`. */
  time: { hour12: "h:mm A", hour24: "HH:mm" },
  date: {
    shortMonthDay: "MMM D",
    longMonthDay: "MMMM D",
    weekdayMonthDay: "ddd, MMM D",
    weekdayFullDate: "ddd, ll"
  },
  fileSize: {
    bytes: "{{size}} B",
    kilobytes: "{{size}} KB",
    megabytes: "{{size}} MB",
    gigabytes: "{{size}} GB"
  }
} as const;
