module.exports = {
  projects: [
    "<rootDir>/jest.node.config.js",
    "<rootDir>/jest.integration.config.js",
    "<rootDir>/jest.screens.config.js",
    "<rootDir>/jest.android.config.js"
  ],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: "100%",
  // A worker grows with each file that it runs.
  workerIdleMemoryLimit: "512MB",
  // On a cold cache, the first screen test also compiles the modules that it loads.
  testTimeout: 120_000
};
