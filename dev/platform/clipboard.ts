import type { Clipboard } from "@sheaf/mobile/src/platform/types";

export const clipboard: Clipboard = {
  readText: () => navigator.clipboard.readText(),
  writeText(text) {
    navigator.clipboard.writeText(text).catch(reportError);
  }
};
