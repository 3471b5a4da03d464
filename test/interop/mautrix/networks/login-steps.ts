import type { LoginStep } from "./types";

/** The codes that the scripted logins display, and the inputs that they accept. */
export const LOGIN_VALUES = {
  whatsappQrPayload: "2@Qm9v,a2V5,aWQ=,YWR2",
  whatsappPairingCode: "ABCD-EFGH",
  signalQrPayload: "sgnl://linkdevice?uuid=dXVpZA&pub_key=a2V5",
  telegramQrPayload: "tg://login?token=dG9rZW4",
  telegramCode: "12345",
  telegramPassword: "telegram-password"
} as const;

export const phoneNumberStep: LoginStep = {
  field: { type: "phone_number", id: "phone_number", name: "Phone number" }
};
