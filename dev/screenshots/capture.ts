import path from "node:path";
import type { Page } from "@playwright/test";

const OUTPUT_DIRECTORY = path.join(__dirname, "../../build/screenshots");
/** Longer than the delay after which a skeleton appears. */
const IDLE_DURATION_MS = 300;

/** Resolves once the DOM has stopped changing, as it does while lists measure and avatars load. */
export async function waitForIdleDom(page: Page) {
  await page.evaluate(async idleDurationMs => {
    let lastMutationTime = performance.now();
    const observer = new MutationObserver(records => {
      // A skeleton pulses indefinitely.
      const isPulse = records.every(
        ({ target }) =>
          target instanceof Element && target.role === "progressbar"
      );
      if (!isPulse) lastMutationTime = performance.now();
    });
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true
    });
    while (performance.now() - lastMutationTime < idleDurationMs) {
      await new Promise(requestAnimationFrame);
      await document.fonts.ready;
    }
    observer.disconnect();
  }, IDLE_DURATION_MS);
}

/** Writes `<name>-light.png` and `<name>-dark.png`. */
export async function captureColorSchemes(page: Page, name: string) {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForIdleDom(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`)
    });
  }
}
