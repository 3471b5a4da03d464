import {
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString
} from "libphonenumber-js/min";

/** No calling code is a prefix of another, so removing one needs no full parse, which is slow. */
const CALLING_CODE_PATTERN = new RegExp(
  `^\\+(?:${getCountries()
    .map(country => getCountryCallingCode(country))
    .join("|")})`
);

/** The digits of `text` without the zeros of a trunk or international prefix. */
export function getSignificantDigits(text: string): string {
  return text.replace(/\D/g, "").replace(/^0+/, "");
}

/** The significant digits of an E.164 number after its country code. */
export function getNationalDigits(phone: string): string {
  return getSignificantDigits(phone.replace(CALLING_CODE_PATTERN, ""));
}

/** Groups the digits of an E.164 number. Any other handle is returned unchanged. */
export function formatHandle(handle: string): string {
  return (
    parsePhoneNumberFromString(handle, {
      extract: false
    })?.formatInternational() ?? handle
  );
}
