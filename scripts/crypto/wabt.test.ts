import { mkdirSync, realpathSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createTemporaryDirectory } from "../../test/crypto/temporary-directory";
import { findWabt } from "./wabt";

/** Returns a bin directory whose wasm2c only prints `version`. */
function createInstallation(version: string): string {
  const binDirectory = path.join(
    realpathSync(createTemporaryDirectory()),
    "bin"
  );
  mkdirSync(binDirectory);
  writeFileSync(
    path.join(binDirectory, "wasm2c"),
    `#!/bin/sh\necho ${version}\n`,
    { mode: 0o755 }
  );
  return binDirectory;
}

test("an older installation earlier on the search path is skipped", () => {
  const binDirectory = createInstallation("1.0.40");
  const searchPath =
    createInstallation("1.0.32") + path.delimiter + binDirectory;

  expect(findWabt(searchPath)).toEqual({
    wasm2cPath: path.join(binDirectory, "wasm2c"),
    runtimeHeaderPath: path.join(binDirectory, "../include/wasm-rt.h")
  });
});

test("the error names the required version and the one that was found", () => {
  expect(() => findWabt(createInstallation("1.0.32"))).toThrow(
    "needs wasm2c from wabt 1.0.40 on PATH (found: 1.0.32 at"
  );
});

test("the error says so if there is no installation", () => {
  expect(() => findWabt(createTemporaryDirectory())).toThrow("(found: none)");
});
