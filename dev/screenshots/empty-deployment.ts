import type { Page } from "@playwright/test";
import { startDeployment, type Deployment } from "../../test/bridges";
import { signIn } from "../../test/e2e/support";
import { test as screenshotTest } from "./fixtures";

/** Adds an account without chats, which is much faster to set up than the demo. */
export const test = screenshotTest.extend<{ deployment: Deployment }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  deployment: async ({}, provideFixture) => {
    const deployment = await startDeployment();
    await provideFixture(deployment);
    await deployment.close();
  }
});

export function signInToDeployment(
  page: Page,
  { homeserver, account }: Deployment
) {
  return signIn(page, { baseUrl: homeserver.baseUrl, ...account });
}
