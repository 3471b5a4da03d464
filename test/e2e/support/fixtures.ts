import { test as baseTest, expect } from "@playwright/test";
import {
  type DemoServer,
  type DemoServerOptions,
  startDemoServer
} from "../../../dev/demo";
import { startDeployment, type Deployment } from "../../bridges";
import type { FakeHomeserver } from "../../homeserver";

const EXPECTED_MESSAGE_PREFIXES = [
  // Chromium's own report of a failed request, such as a 404 for an optional endpoint.
  "Failed to load resource",
  // react-native-notifier always asks for the native driver, which a browser lacks.
  "Animated: `useNativeDriver` is not supported"
];

export interface Fixtures {
  demoOptions: DemoServerOptions;
  /** A new demo account on its own homeserver. */
  demo: DemoServer;
  homeserver: FakeHomeserver;
  /** An account without chats, which is much faster to set up than the demo. */
  deployment: Deployment;
  /** Fails the test if the page logs an error or a warning, or throws. */
  consoleCheck: void;
}

export const test = baseTest.extend<Fixtures>({
  demoOptions: [{}, { option: true }],
  demo: async ({ demoOptions }, provideFixture) => {
    const demo = await startDemoServer(demoOptions);
    await provideFixture(demo);
    await demo.close();
  },
  homeserver: ({ demo }, provideFixture) =>
    provideFixture(demo.deployment.homeserver),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  deployment: async ({}, provideFixture) => {
    const deployment = await startDeployment();
    await provideFixture(deployment);
    await deployment.close();
  },
  consoleCheck: [
    async ({ context }, provideFixture) => {
      const messages: string[] = [];
      context.on("weberror", event =>
        messages.push(String(event.error().stack))
      );
      context.on("console", message => {
        const isProblem = ["error", "warning"].includes(message.type());
        const isExpected = EXPECTED_MESSAGE_PREFIXES.some(prefix =>
          message.text().startsWith(prefix)
        );
        if (isProblem && !isExpected) {
          messages.push(message.text());
        }
      });
      await provideFixture();
      expect(messages, "console errors and warnings").toEqual([]);
    },
    { auto: true }
  ]
});
