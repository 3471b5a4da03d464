import path from "node:path";
import appConfig from "../../apps/mobile/app.json";
import {
  listProjectFiles,
  MOBILE_DIRECTORY,
  readProjectFile
} from "./project-files";
import { findAttributes, findElements, parseXml } from "./xml";

const MAIN_DIRECTORY = "android/app/src/main";

/** The resources that a file defines, such as "@color/brand". */
function listDefinedResources(filePath: string): string[] {
  const { dir, name } = path.parse(filePath);
  const [resourceType] = path.basename(dir).split("-");
  if (resourceType !== "values") return [`@${resourceType}/${name}`];
  return findElements(parseXml(filePath), "*").map(
    element => `@${element.tagName}/${element.getAttribute("name")}`
  );
}

const manifest = parseXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const xmlPaths = listProjectFiles(/^android\/.*\.xml$/);

/** Parses the resource that an attribute of `<application>` refers to. */
function parseApplicationResource(attributeName: string): Document {
  const [reference] = findAttributes(manifest, "application", attributeName);
  return parseXml(`${MAIN_DIRECTORY}/res/${reference?.slice(1)}.xml`);
}

describe("manifest", () => {
  test.each([
    "orientation",
    "screenLayout",
    "screenSize",
    "smallestScreenSize",
    "keyboard",
    "navigation"
  ])("keeps the activity when %s changes", changeName => {
    const [changeNames] = findAttributes(
      manifest,
      "activity",
      "android:configChanges"
    );

    expect(changeNames?.split("|")).toContain(changeName);
  });

  test("disables backup", () => {
    expect(
      findAttributes(manifest, "application", "android:allowBackup")
    ).toEqual(["false"]);
  });

  test.each(["cloud-backup", "device-transfer"])(
    "excludes every storage domain from %s",
    tagName => {
      const rules = parseApplicationResource("android:dataExtractionRules");

      const domains = findElements(rules, tagName).flatMap(element =>
        findAttributes(element, "exclude", "domain")
      );

      expect(domains).toEqual([
        "root",
        "file",
        "database",
        "sharedpref",
        "external"
      ]);
    }
  );

  test("trusts system and user-installed certificate authorities", () => {
    const config = parseApplicationResource("android:networkSecurityConfig");

    expect(findAttributes(config, "certificates", "src")).toEqual([
      "system",
      "user"
    ]);
  });

  test("permits an http:// homeserver", () => {
    const config = parseApplicationResource("android:networkSecurityConfig");

    expect(
      findAttributes(config, "base-config", "cleartextTrafficPermitted")
    ).toEqual(["true"]);
  });

  test.each(["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"])(
    "removes %s",
    name => {
      const permission = findElements(manifest, "uses-permission").find(
        element =>
          element.getAttribute("android:name") === `android.permission.${name}`
      );

      expect(permission?.getAttribute("tools:node")).toBe("remove");
    }
  );

  test("registers the single sign-on callback", () => {
    const urls = findElements(manifest, "intent-filter")
      .flatMap(filter => findElements(filter, "data"))
      .map(
        data =>
          `${data.getAttribute("android:scheme")}://${data.getAttribute("android:host")}`
      );

    expect(urls).toContain(`${appConfig.scheme}://sso`);
  });

  test("delivers a callback to the running activity", () => {
    expect(findAttributes(manifest, "activity", "android:launchMode")).toEqual([
      "singleTask"
    ]);
  });

  test("uses the soft input mode that keyboard avoidance needs", () => {
    expect(
      findAttributes(manifest, "activity", "android:windowSoftInputMode")
    ).toEqual(["adjustResize"]);
  });
});

describe("resources", () => {
  test.each(xmlPaths)("%s is well-formed", filePath => {
    expect(() => parseXml(filePath)).not.toThrow();
  });

  test("every reference is defined", () => {
    const definedResources =
      listProjectFiles(/^android\/.*\/res\//).flatMap(listDefinedResources);
    // AppCompat defines the names that start with "abc_".
    const references = xmlPaths.flatMap(
      filePath => readProjectFile(filePath).match(/@[a-z]+\/(?!abc_)\w+/g) ?? []
    );

    expect(definedResources).toEqual(expect.arrayContaining(references));
  });

  test.each(["ic_launcher_foreground", "launch_logo"])(
    "%s has the paths of logo.svg",
    name => {
      const drawable = parseXml(`${MAIN_DIRECTORY}/res/drawable/${name}.xml`);
      const logoPaths = findAttributes(
        parseXml("assets/logo.svg"),
        "path",
        "d"
      );

      expect(
        findAttributes(drawable, "path", "android:pathData").slice(-3)
      ).toEqual(logoPaths);
    }
  );
});

test("the activity starts the component that index.ts registers", () => {
  expect(
    readProjectFile(`${MAIN_DIRECTORY}/java/app/sheaf/MainActivity.kt`)
  ).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
});

describe.each(["android/settings.gradle", "android/app/build.gradle"])(
  "%s",
  filePath => {
    const packageNames = new Set(
      readProjectFile(filePath).match(/(?<=resolvePackage\(")[^"]+/g)
    );

    test.each([...packageNames])("can resolve %s", packageName => {
      const manifestPath = require.resolve(`${packageName}/package.json`, {
        paths: [MOBILE_DIRECTORY]
      });

      expect(JSON.parse(readProjectFile(manifestPath)).name).toBe(packageName);
    });
  }
);

test("Gradle builds the crypto module", () => {
  const gradleScript = readProjectFile("android/app/build.gradle");
  const [, cmakePath] =
    /cmake \{\s*path = file\("(.+)"\)/.exec(gradleScript) ?? [];

  expect(readProjectFile(`android/app/${cmakePath}`)).toContain("sheaf_crypto");
});
