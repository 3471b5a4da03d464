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
  discard: {
    title: "Discard your changes?",
    message: "What you typed here hasn't been saved.",
    confirm: "Discard",
    cancel: "Keep editing"
  },
  list: "{{leadingItems}} and {{lastItem}}"
} as const;
