import { existsSync, realpathSync } from "node:fs";
import path from "node:path";
import { runTool } from "../run-tool";

// Builds of wabt 1.0.40 from its source archive, such as conda-forge's, report 1.0.39.
const SUPPORTED_VERSION_PATTERN = /^1\.0\.(39|40)\b/;

const EXECUTABLE_NAME = process.platform === "win32" ? "wasm2c.exe" : "wasm2c";

export interface Wabt {
  wasm2cPath: string;
  runtimeHeaderPath: string;
}

function getVersion(wasm2cPath: string): string {
  return runTool(wasm2cPath, ["--version"]).trim();
}

/** Returns the first supported installation in `searchPath`, which has the format of PATH. */
export function findWabt(searchPath: string): Wabt {
  const installations = [...new Set(searchPath.split(path.delimiter))]
    .map(directory => path.join(directory, EXECUTABLE_NAME))
    .filter(existsSync)
    .map(filePath => ({ filePath, version: getVersion(filePath) }));
  const supported = installations.find(({ version }) =>
    SUPPORTED_VERSION_PATTERN.test(version)
  );
  if (!supported) {
    const descriptions = installations.map(
      ({ filePath, version }) => `${version} at ${filePath}`
    );
    throw new Error(
      `The encryption engine needs wasm2c from wabt 1.0.40 on PATH (found: ${descriptions.join(", ") || "none"}). ` +
        "See docs/building.md for how to install it."
    );
  }
  const wasm2cPath = realpathSync(supported.filePath);
  return {
    wasm2cPath,
    runtimeHeaderPath: path.resolve(wasm2cPath, "../../include/wasm-rt.h")
  };
}
