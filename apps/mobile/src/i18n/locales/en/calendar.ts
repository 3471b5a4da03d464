export const calendar = {
  untitled: "Untitled event",
  allDay: "All day",
  dateRange: "{{start}} –\n{{end}}",
  timeRange: "{{start}} – {{end}}",
  unknownZone: "Unknown time zone “{{zone}}”. Times are shown as written.",
  repeats: {
    daily_one: "Repeats daily",
    daily_other: "Repeats every {{count}} days",
    weekly_one: "Repeats weekly",
    weekly_other: "Repeats every {{count}} weeks",
    monthly_one: "Repeats monthly",
    monthly_other: "Repeats every {{count}} months",
    yearly_one: "Repeats yearly",
    yearly_other: "Repeats every {{count}} years",
    other: "Repeats"
  },
  repeatsOnWeekdays: "{{repeats}} on {{weekdays}}",
  singleOccurrence: "Only this date of the series",
  laterOccurrences: "This and all later dates",
  occurrenceCancelled: "Cancelled on {{date}}",
  laterOccurrencesCancelled: "Cancelled from {{date}}",
  occurrenceMoved: "{{date}} moved to {{time}}",
  updated: "Updated",
  cancelled: "Cancelled",
  ended: "Ended",
  accept: "Accept",
  decline: "Decline",
  proposeTime: "Propose new time",
  change: "Change",
  keepAnswer: "Keep my answer",
  answers: {
    accepted: "Accepted",
    declined: "Declined",
    tentative: "Maybe",
    proposed: "Proposed {{time}}"
  },
  otherAnswers: {
    accepted: "{{name}} accepted",
    declined: "{{name}} declined",
    tentative: "{{name}} might come",
    proposed: "{{name}} proposed {{time}}"
  },
  proposal: {
    hourLater: "An hour later",
    dayLater: "A day later",
    weekLater: "A week later",
    confirm: "Propose this time"
  },
  replies: {
    accepted: "Accepted: {{title}}, {{time}}",
    declined: "Declined: {{title}}, {{time}}",
    tentative: "Maybe: {{title}}, {{time}}",
    proposed: "New time proposed for {{title}}: {{time}}"
  },
  wholeSeries: "all dates from {{time}}",
  timeWithZone: "{{date}} at {{time}} ({{zone}})",
  details: {
    show: "Details and add to calendar",
    title: "Event",
    openInCalendar: "Open in calendar",
    addToCalendar: "Add to calendar",
    share: "Share",
    exportFailed: "Couldn't open the invite in another app"
  },
  file: {
    loading: "Loading invite…",
    offline: "The invite loads when you're online",
    failed: "Couldn't load the invite",
    tooLarge: "Too large to show as an invite",
    unreadable: "Couldn't read this as an invite",
    multipleEvents: "Holds several events. Open it in your calendar app.",
    eventMissing: "Cancels an event that isn't in this chat"
  }
} as const;
