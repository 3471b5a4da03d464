import { parsePhoneNumberFromString } from "libphonenumber-js/min";

/** The digits of `text` without the zeros of a trunk or international prefix. */
export function getSignificantDigits(text: string): string {
  return text.replace(/\D/g, "").replace(/^0+/, "");
}

/** The significant digits of an E.164 number after its country code. */
export function getNationalDigits(phone: string): string {
  return getSignificantDigits(
    parsePhoneNumberFromString(phone)?.nationalNumber ?? phone
  );
}

/** Groups the digits of an E.164 number. Any other handle is returned unchanged. */
export function formatHandle(handle: string): string {
  return (
    parsePhoneNumberFromString(handle, {
      extract: false
    })?.formatInternational() ?? handle
  );
}
