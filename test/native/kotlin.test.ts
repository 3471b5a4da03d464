import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import {
  listProjectFiles,
  MOBILE_DIRECTORY
} from "../phone-project/project-files";
import { fetchKtlint } from "./ktlint";
import { runTool } from "../../scripts/run-tool";

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), "sheaf-kotlin-"));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runKtlint(directory: string, filePaths: string[]) {
  runTool("java", ["-jar", fetchKtlint(), ...filePaths], directory);
}

test("the Kotlin sources pass ktlint", () => {
  const filePaths = listProjectFiles(/\.kts?$/);

  expect(filePaths).not.toEqual([]);
  expect(() => runKtlint(MOBILE_DIRECTORY, filePaths)).not.toThrow();
});

test("ktlint rejects a syntax error", () => {
  writeFileSync(
    path.join(temporaryDirectory, "Unclosed.kt"),
    "class Unclosed {\n"
  );

  expect(() => runKtlint(temporaryDirectory, ["Unclosed.kt"])).toThrow(
    "Not a valid Kotlin file"
  );
});
