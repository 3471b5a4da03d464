const nodeConfig = require("./jest.node.config");

/** Tests of the whole core against the fake homeserver. */
module.exports = {
  ...nodeConfig,
  displayName: "integration",
  testMatch: ["<rootDir>/test/integration/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/"]
};
