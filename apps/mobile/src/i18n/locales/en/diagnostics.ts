export const diagnostics = {
  title: "Diagnostic log",
  note: "The log stays on this device unless you share it. It has no messages, names, addresses or keys. Below is everything that will be shared.",
  share: "Share log",
  shareFailed: "Couldn't share the log",
  empty: "Nothing logged yet",
  emptyDescription: "If something goes wrong, the details will appear here.",
  error: "Couldn't read the log"
} as const;
