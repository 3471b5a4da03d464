export const networks = {
  whatsapp: "WhatsApp",
  signal: "Signal",
  telegram: "Telegram",
  gmessages: "Google Messages",
  mattermost: "Mattermost",
  sms: "SMS",
  matrix: "Matrix"
} as const;
