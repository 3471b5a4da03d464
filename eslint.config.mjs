import eslint from "@eslint/js";
import i18next from "eslint-plugin-i18next";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescriptEslint from "typescript-eslint";
import { importBoundaries } from "./eslint.boundaries.mjs";

const testFiles = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
const textPropPattern =
  /(description|footer|hint|label|message|placeholder|text|title)$/i;

export default defineConfig(
  globalIgnores(["**/build/", "**/generated/", "apps/mobile/{android,ios}/"]),
  eslint.configs.recommended,
  {
    files: ["**/*.{js,mjs,cjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } }
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true }
      ]
    }
  },
  {
    files: ["{apps,dev}/**/*.{ts,tsx}"],
    extends: [reactHooks.configs.flat.recommended]
  },
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: testFiles,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "no-console": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error"
    }
  },
  {
    files: ["apps/**/*.tsx"],
    ignores: testFiles,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          message: "User-visible text belongs in src/i18n/locales",
          "jsx-attributes": { include: [textPropPattern] },
          // Identifiers such as "send", and strings without letters.
          words: { exclude: [/^[a-z]\w*$/, /^\P{L}*$/u] }
        }
      ]
    }
  },
  importBoundaries.map(boundary => ({ ...boundary, ignores: testFiles }))
);
