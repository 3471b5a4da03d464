import eslint from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescriptEslint from "typescript-eslint";
import { importBoundaries } from "./eslint.boundaries.mjs";

const testFiles = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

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
  importBoundaries.map(boundary => ({ ...boundary, ignores: testFiles }))
);
