import path from "node:path";
import { getCacheEntry, verifyChecksum } from "../../scripts/download-cache";
import { runTool } from "../../scripts/run-tool";

const KTLINT_VERSION = "1.8.0";
const KTLINT_SHA256 =
  "369ad2b789f95a011f807e1fcb690ccef80bd7cd014fd139e73ae82dcc0baeab";

/** Returns the path of the verified ktlint JAR, which Maven downloads on first use. */
export function fetchKtlint(): string {
  const jarName = `ktlint-cli-${KTLINT_VERSION}-all.jar`;
  return getCacheEntry(jarName, workingDirectory => {
    runTool("mvn", [
      "--batch-mode",
      "--quiet",
      "dependency:copy",
      `-Dartifact=com.pinterest.ktlint:ktlint-cli:${KTLINT_VERSION}:jar:all`,
      `-DoutputDirectory=${workingDirectory}`
    ]);
    const jarPath = path.join(workingDirectory, jarName);
    verifyChecksum(jarPath, KTLINT_SHA256);
    return jarPath;
  });
}
