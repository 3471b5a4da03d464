import { randomBytes } from "node:crypto";
import { buildCommonFeatures, SupportLevel } from "./features";
import { LOGIN_VALUES } from "./login-steps";
import { deriveUuid } from "./remote-ids";
import type { NetworkEmulation } from "./types";

const features = {
  ...buildCommonFeatures({
    "audio/aac": SupportLevel.full,
    "audio/ogg": SupportLevel.partial
  }),
  edit_max_age: 86_400,
  edit_max_count: 10,
  delete_max_age: 86_400,
  location_message: SupportLevel.partial,
  poll_max_options: 10
};

export const signal: NetworkEmulation = {
  definition: {
    name: {
      displayname: "Signal",
      network_id: "signal",
      beeper_bridge_type: "signal",
      default_command_prefix: "!signal"
    },
    loginFlows: [
      {
        id: "qr",
        name: "QR",
        description: "Scan a QR code to pair the bridge to your Signal app",
        steps: [
          {
            instructions: "Scan the QR code on your Signal app to log in",
            display: { type: "qr", data: LOGIN_VALUES.signalQrPayload }
          }
        ]
      }
    ],
    directChatFeatures: features,
    groupChatFeatures: features
  },
  loginTimeoutMessage:
    "The QR code wasn't scanned in time, please start a new login",
  describeUser: ({ name, phoneNumber }) => ({
    remoteId: deriveUuid(phoneNumber),
    displayName: name
  }),
  describeLogin: ({ phoneNumber }) => ({
    loginId: deriveUuid(phoneNumber),
    loginName: phoneNumber,
    successMessage: `Successfully logged in as ${phoneNumber} / ${deriveUuid(phoneNumber)}`
  }),
  describeDirectChat: ({ phoneNumber, isPhoneNumberHidden }) => ({
    id: deriveUuid(phoneNumber),
    topic: isPhoneNumberHidden
      ? "Signal private chat"
      : `Signal private chat with ${phoneNumber}`
  }),
  createGroupChatId: () => randomBytes(32).toString("base64")
};
