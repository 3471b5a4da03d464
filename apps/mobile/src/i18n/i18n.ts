import { createInstance } from "i18next";
import * as en from "./locales/en";

declare module "i18next" {
  /** Makes an unknown key or a missing interpolation value a type error. */
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: "en",
  resources: { en: { translation: { ...en } } },
  // Strings are rendered as text, never as markup.
  interpolation: { escapeValue: false }
});

// Completes synchronously, because the resources are bundled.
void i18n.init();
