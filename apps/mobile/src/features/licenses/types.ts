export const LICENSE_CATEGORIES = [
  "app",
  "model",
  "artwork",
  "native",
  "package"
] as const;

export type LicenseCategory = (typeof LICENSE_CATEGORIES)[number];

export interface LicensedComponent {
  name: string;
  /** A `LicenseCategory`. TypeScript widens the strings of a JSON module. */
  category: string;
  /** An SPDX expression. */
  license: string;
  notice: string;
  termsId: string;
}

/** The content of licenses.json, which `npm run licenses` generates. */
export interface LicenseData {
  components: LicensedComponent[];
  termsById: Record<string, string>;
}
