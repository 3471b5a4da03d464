export const common = {
  appName: "Sheaf",
  retry: "Retry",
  cancel: "Cancel",
  back: "Back",
  close: "Close",
  clear: "Clear",
  details: "Details",
  hideDetails: "Hide details",
  loading: "Loading",
  today: "Today",
  yesterday: "Yesterday",
  list: "{{leadingItems}} and {{lastItem}}"
} as const;
