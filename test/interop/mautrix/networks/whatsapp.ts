import { randomUUID } from "node:crypto";
import { buildCommonFeatures, SupportLevel } from "./features";
import { LOGIN_VALUES, phoneNumberStep } from "./login-steps";
import { deriveNumericId } from "./remote-ids";
import type { NetworkEmulation, Person } from "./types";

const features = {
  ...buildCommonFeatures({
    "audio/ogg; codecs=opus": SupportLevel.full,
    "audio/ogg": SupportLevel.unsupported
  }),
  max_text_length: 65_536,
  edit_max_age: 900,
  delete_max_age: 172_800,
  location_message: SupportLevel.full,
  poll_max_options: 12
};

function getLid(person: Person): string {
  return deriveNumericId(person.phoneNumber, 15);
}

export const whatsapp: NetworkEmulation = {
  definition: {
    name: {
      displayname: "WhatsApp",
      network_id: "whatsapp",
      beeper_bridge_type: "whatsapp",
      default_command_prefix: "!wa"
    },
    loginFlows: [
      {
        id: "qr",
        name: "QR",
        description:
          "Scan a QR code to pair the bridge to your WhatsApp account",
        steps: [
          {
            instructions:
              "Scan the QR code with the WhatsApp mobile app to log in",
            display: { type: "qr", data: LOGIN_VALUES.whatsappQrPayload }
          }
        ]
      },
      {
        id: "phone",
        name: "Pairing code",
        description: "Input your phone number to get a pairing code",
        steps: [
          phoneNumberStep,
          {
            instructions:
              "Input the pairing code in the WhatsApp mobile app to log in",
            display: { type: "code", data: LOGIN_VALUES.whatsappPairingCode }
          }
        ]
      }
    ],
    directChatFeatures: features,
    groupChatFeatures: features
  },
  loginTimeoutMessage:
    "Entering code or scanning QR timed out. Please try again.",
  describeUser: person => ({
    remoteId: `lid-${getLid(person)}`,
    displayName: `${person.name} (WA)`
  }),
  describeLogin: ({ phoneNumber }) => ({
    loginId: phoneNumber.replace("+", ""),
    loginName: phoneNumber,
    successMessage: `Successfully logged in as ${phoneNumber}`
  }),
  describeDirectChat: person => ({ id: `${getLid(person)}@lid` }),
  createGroupChatId: () => `${deriveNumericId(randomUUID(), 18)}@g.us`
};
