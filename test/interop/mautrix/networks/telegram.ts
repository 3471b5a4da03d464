import { randomUUID } from "node:crypto";
import { buildCommonFeatures, SupportLevel } from "./features";
import { LOGIN_VALUES, phoneNumberStep } from "./login-steps";
import { deriveNumericId } from "./remote-ids";
import type { NetworkEmulation, Person } from "./types";

const features = {
  ...buildCommonFeatures({
    "audio/ogg": SupportLevel.full,
    "audio/mpeg": SupportLevel.full,
    "audio/mp4": SupportLevel.full
  }),
  edit_max_age: 172_800,
  location_message: SupportLevel.full,
  poll_max_options: 12
};

function getUserId(person: Person): string {
  return deriveNumericId(person.phoneNumber, 10);
}

export const telegram: NetworkEmulation = {
  definition: {
    name: {
      displayname: "Telegram",
      network_id: "telegram",
      beeper_bridge_type: "telegram",
      default_command_prefix: "!tg"
    },
    loginFlows: [
      {
        id: "phone",
        name: "Phone Number",
        description: "Login using your Telegram phone number",
        steps: [
          phoneNumberStep,
          {
            field: { type: "2fa_code", id: "code", name: "Code" },
            expectedInput: LOGIN_VALUES.telegramCode,
            retryInstructions: "Incorrect code"
          },
          {
            instructions: "You have two-factor authentication enabled.",
            field: { type: "password", id: "password", name: "Password" },
            expectedInput: LOGIN_VALUES.telegramPassword,
            retryInstructions: "Incorrect password, please try again."
          }
        ]
      },
      {
        id: "qr",
        name: "QR Code",
        description: "Login by scanning a QR code from your phone",
        steps: [
          {
            instructions: "Scan the QR code on your phone to log in",
            display: { type: "qr", data: LOGIN_VALUES.telegramQrPayload }
          }
        ]
      }
    ],
    directChatFeatures: { ...features, poll: SupportLevel.rejected },
    groupChatFeatures: features
  },
  loginTimeoutMessage: "The login process timed out, please start over",
  describeUser: person => ({
    remoteId: getUserId(person),
    displayName: person.name
  }),
  describeLogin: person => ({
    loginId: getUserId(person),
    loginName: person.name,
    successMessage: `Successfully logged in as ${person.name} (\`${getUserId(person)}\`)`
  }),
  describeDirectChat: person => ({ id: `user:${getUserId(person)}` }),
  createGroupChatId: () => `chat:${deriveNumericId(randomUUID(), 10)}`
};
