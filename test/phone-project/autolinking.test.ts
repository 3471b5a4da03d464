import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";
import {
  listProjectFiles,
  MOBILE_DIRECTORY,
  readProjectFile
} from "./project-files";

const GOOGLE_SERVICE_PATTERN =
  /com\.google\.(android\.(gms|play)|firebase|gms|mlkit)|com\.android\.installreferrer:/;

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { name: string; platforms: { android: { sourceDir: string } } }
  >;
}

interface ExpoConfig {
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
}

/** Runs a command that settings.gradle runs. */
function runAutolinking<Config>(command: string): Config {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/autolinking"),
      command,
      "--json",
      "--platform=android"
    ],
    { cwd: MOBILE_DIRECTORY, encoding: "utf8" }
  );
  return JSON.parse(output);
}

function listLinkedProjects(): { name: string; sourceDir: string }[] {
  const { dependencies } = runAutolinking<ReactNativeConfig>(
    "react-native-config"
  );
  const { modules } = runAutolinking<ExpoConfig>("resolve");
  return [
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      name,
      sourceDir: platforms.android.sourceDir
    })),
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({ name: packageName, sourceDir }))
    )
  ];
}

function readGradleScripts(directory: string): string {
  return readdirSync(directory)
    .filter(fileName => /\w\.gradle(\.kts)?$/.test(fileName))
    .map(fileName => readProjectFile(path.join(directory, fileName)))
    .join("\n");
}

const appScripts = listProjectFiles(
  /^android\/.*(\.gradle|gradle\.properties)$/
)
  .map(readProjectFile)
  .join("\n");

test("react-native-device-info is the only linked library that names a Google service", () => {
  const libraryNames = listLinkedProjects()
    .filter(project =>
      GOOGLE_SERVICE_PATTERN.test(readGradleScripts(project.sourceDir))
    )
    .map(project => project.name);

  expect(libraryNames).toEqual(["react-native-device-info"]);
});

test("no version property enables the optional Google services of react-native-device-info", () => {
  expect(appScripts).not.toMatch(/(firebase|playServices)\w*Version/i);
});

test("the install referrer of react-native-device-info is excluded", () => {
  expect(appScripts).toContain('exclude group: "com.android.installreferrer"');
});

test("the app's own scripts add no Google service", () => {
  expect(appScripts).not.toMatch(GOOGLE_SERVICE_PATTERN);
});
