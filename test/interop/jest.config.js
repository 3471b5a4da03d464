const nodeConfig = require("../../jest.node.config");

/** matrix-js-sdk and those of its dependencies that ship only ES modules. */
const esModulePackages = [
  "matrix-js-sdk",
  "p-retry",
  "is-network-error",
  "content-type"
];

/** Tests against real servers. Each file starts its own, so the files run one at a time. */
module.exports = {
  ...nodeConfig,
  displayName: "interop",
  testMatch: ["<rootDir>/test/interop/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/"],
  transformIgnorePatterns: [
    `node_modules/(?!(${esModulePackages.join("|")})/)`
  ],
  // matrix-js-sdk calls Promise.withResolvers, which Node 20 lacks.
  setupFiles: ["core-js/actual/promise/with-resolvers"],
  maxWorkers: 1,
  testTimeout: 180_000
};
