import {
  isSecretField,
  normalizeLoginInput,
  parseLoginField
} from "./login-fields";

test.each([
  ["Please enter your Phone number", "phone", false],
  ["Please enter your Server URL", "url", false],
  ["Please enter your Email", "email", false],
  ["Please enter your Email code", "code", true],
  ["Please enter your Personal Access Token", "password", true],
  ["Please enter your Session data", "text", true],
  ["Login URL: <https://example.org/login>", "cookies", true],
  ["Login code sent to +49155. Please send the code here.", "code", true]
] as const)("%j asks for a field of type %s", (body, type, isSecret) => {
  expect(parseLoginField(body)?.type).toBe(type);
  expect(isSecretField(type)).toBe(isSecret);
});

test("a prompt can have a description, options and a way to skip it", () => {
  const body =
    "Please enter your Region\nWhere your account is hosted\nOptions: `eu`, `us`\nEnter `skip` to skip this field";

  expect(parseLoginField(body)).toMatchObject({
    name: "Region",
    description: "Where your account is hosted",
    options: ["eu", "us"],
    isOptional: true
  });
});

test.each([
  ["phone", "\u202a+49 (0) 155/5000\u20110009\u202c", "+4915550000009"],
  ["phone", "0049 155 5000 0009", "+4915550000009"],
  ["phone", "+٤٩ ١٥٥ ٥٠٠٠ ٠٠٠٩", "+4915550000009"],
  ["code", "۱۲۳۴۵", "12345"],
  ["code", "１２３４５", "12345"],
  ["code", " 123 45\n", "12345"],
  ["url", " https://chat.example.org ", "https://chat.example.org"],
  ["password", " correct horse ", " correct horse "]
] as const)("the %s input %j is sent as %j", (type, text, expected) => {
  expect(normalizeLoginInput(type, text)).toBe(expected);
});
