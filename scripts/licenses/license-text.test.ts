import { getStandardLicenseText, splitLicenseText } from "./license-text";

test("separates the copyright notice from the terms", () => {
  expect(
    splitLicenseText("MIT\n\nCopyright Ana\n\nPermission is hereby granted.\n")
  ).toEqual({
    notice: "MIT\nCopyright Ana",
    terms: "Permission is hereby granted."
  });
});

test("gives equal terms for different line breaks", () => {
  expect(splitLicenseText("One\r\n  two.\r\n\r\nThree.").terms).toBe(
    "One two.\n\nThree."
  );
});

test("removes the line under a heading", () => {
  expect(splitLicenseText("Terms\n=====\n\nOne.").terms).toBe("Terms\n\nOne.");
});

test("names the author in place of a standard text's placeholder", () => {
  expect(getStandardLicenseText("MIT", "Ana")).toEqual({
    notice: "Copyright Ana",
    terms: expect.stringMatching(/^Permission is hereby granted/)
  });
});

test("rejects an unknown license identifier", () => {
  expect(() => getStandardLicenseText("Custom", "Ana")).toThrow('"Custom"');
});
