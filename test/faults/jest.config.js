const nodeConfig = require("../../jest.node.config");

/** The fault tests that take minutes. */
module.exports = {
  ...nodeConfig,
  displayName: "faults",
  testMatch: ["<rootDir>/test/faults/long/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/"],
  maxWorkers: "100%",
  testTimeout: 1_800_000
};
