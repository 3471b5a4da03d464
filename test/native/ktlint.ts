import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { runTool } from "../../scripts/run-tool";

const KTLINT_VERSION = "1.8.0";
const KTLINT_SHA256 =
  "369ad2b789f95a011f807e1fcb690ccef80bd7cd014fd139e73ae82dcc0baeab";
const CACHE_DIRECTORY = path.join(os.homedir(), ".cache", "sheaf");

/** Returns the path of the verified ktlint JAR, which Maven downloads on first use. */
export function fetchKtlint(): string {
  const jarPath = path.join(
    CACHE_DIRECTORY,
    `ktlint-cli-${KTLINT_VERSION}-all.jar`
  );
  if (!existsSync(jarPath)) {
    runTool("mvn", [
      "--batch-mode",
      "--quiet",
      "dependency:copy",
      `-Dartifact=com.pinterest.ktlint:ktlint-cli:${KTLINT_VERSION}:jar:all`,
      `-DoutputDirectory=${CACHE_DIRECTORY}`
    ]);
  }

  const checksum = createHash("sha256")
    .update(readFileSync(jarPath))
    .digest("hex");
  if (checksum !== KTLINT_SHA256) {
    throw new Error(
      `${jarPath} has SHA-256 ${checksum}, expected ${KTLINT_SHA256}. Delete it to download it again.`
    );
  }
  return jarPath;
}
