// Run by apps/mobile/cpp/CMakeLists.txt and SheafCrypto.podspec.
import { generateNativeSources } from "./native-sources";

try {
  generateNativeSources();
} catch (error) {
  // Xcode lists lines that start with "error:" among the build's issues.
  console.error(`error: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
