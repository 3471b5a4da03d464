import { normalizePhoneNumber } from "./phone-number";

test.each(["+4915550000001", " +49 1555 0000001 ", "+49 (0)1555-000 0001"])(
  "%j is normalized to E.164",
  text => {
    expect(normalizePhoneNumber(text)).toBe("+4915550000001");
  }
);

test.each([
  "015550000001",
  "22000",
  "DHL",
  "ana@example.org",
  "Call +4915550000001",
  "+49 1555 0000001 ext. 12",
  "+1"
])("%j is not an exact phone number", text => {
  expect(normalizePhoneNumber(text)).toBeNull();
});
