const screensConfig = require("./jest.screens.config");

/** Runs the entry point's tests with Android's modules. The screens project resolves those of iOS. */
module.exports = {
  ...screensConfig,
  displayName: "android",
  haste: { defaultPlatform: "android", platforms: ["android", "native"] },
  testMatch: ["<rootDir>/test/phone-entry/*.test.tsx"]
};
