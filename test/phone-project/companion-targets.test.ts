import path from "node:path";
import {
  PBXCopyFilesBuildPhase,
  PBXNativeTarget,
  XcodeProject,
  type PBXBuildFile
} from "@bacons/xcode";
import plist, { type PlistObject } from "plist";
import {
  listProjectFiles,
  MOBILE_DIRECTORY,
  readProjectFile
} from "./project-files";
import { findAttributes, parseXml } from "./xml";

const project = XcodeProject.open(
  path.join(MOBILE_DIRECTORY, "ios/Sheaf.xcodeproj/project.pbxproj")
);

function getTarget(name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    candidate => candidate.props.name === name
  );
  if (!PBXNativeTarget.is(target))
    throw new Error(`No target is named ${name}`);
  return target;
}

function listPaths(files: PBXBuildFile[]) {
  return files.map(file => `ios/${file.props.fileRef?.props.path}`).sort();
}

function parsePlist(
  targetName: string,
  setting: "INFOPLIST_FILE" | "CODE_SIGN_ENTITLEMENTS"
) {
  const filePath = getTarget(targetName).getDefaultBuildSetting(setting);
  return plist.parse(readProjectFile(`ios/${filePath}`)) as PlistObject;
}

const app = getTarget("Sheaf");
const appId = app.getDefaultBuildSetting("PRODUCT_BUNDLE_IDENTIFIER");

describe.each([
  {
    name: "SheafWidget",
    idSuffix: "widget",
    productType: "com.apple.product-type.app-extension",
    sourcePattern: /^ios\/Sheaf(Widget|Shared)\/.*\.swift$/,
    destination: { dstSubfolderSpec: 13 }
  },
  {
    name: "SheafLockScreen",
    idSuffix: "lockscreen",
    productType: "com.apple.product-type.app-extension",
    sourcePattern: /^ios\/Sheaf(LockScreen|Shared)\/.*\.swift$/,
    destination: { dstSubfolderSpec: 13 }
  },
  {
    name: "SheafWatch",
    idSuffix: "watchkitapp",
    productType: "com.apple.product-type.application",
    sourcePattern:
      /^ios\/Sheaf(Watch|Shared)\/(?!SnapshotFile|SnapshotProvider|WidgetContent).*\.swift$/,
    destination: {
      dstSubfolderSpec: 16,
      dstPath: "$(CONTENTS_FOLDER_PATH)/Watch"
    }
  }
])("$name", ({ name, idSuffix, productType, sourcePattern, destination }) => {
  const target = getTarget(name);
  const phases = app.props.buildPhases;
  const embedIndex = phases.findIndex(
    phase =>
      PBXCopyFilesBuildPhase.is(phase) &&
      phase.props.files.some(
        file => file.props.fileRef === target.props.productReference
      )
  );

  test("has its product type", () => {
    expect(target.props.productType).toBe(productType);
  });

  test("compiles its own and the shared sources", () => {
    expect(listPaths(target.getSourcesBuildPhase().props.files)).toEqual(
      listProjectFiles(sourcePattern).sort()
    );
  });

  test("bundles the shared glyphs and strings", () => {
    expect(listPaths(target.getResourcesBuildPhase().props.files)).toEqual(
      expect.arrayContaining([
        "ios/SheafShared/Glyphs.xcassets",
        "ios/SheafShared/Localizable.xcstrings"
      ])
    );
  });

  test("is built before the app", () => {
    const names = app.props.dependencies.map(
      dependency => dependency.props.target?.props.name
    );

    expect(names).toContain(name);
  });

  test("is embedded in the app", () => {
    expect(phases[embedIndex]?.props).toMatchObject(destination);
  });

  test("is embedded before the bundle script, after which Xcode would report a cycle", () => {
    const laterNames = phases
      .slice(embedIndex)
      .map(phase => phase.getDisplayName());

    expect(laterNames).toContain("Bundle React Native code and images");
  });

  test("has the app's ID prefix and version in both configurations", () => {
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: `${appId}.${idSuffix}`,
      MARKETING_VERSION: app.getDefaultBuildSetting("MARKETING_VERSION"),
      CURRENT_PROJECT_VERSION: app.getDefaultBuildSetting(
        "CURRENT_PROJECT_VERSION"
      )
    };
    const { buildConfigurations } = target.props.buildConfigurationList.props;

    expect(
      buildConfigurations.map(({ props }) => props.buildSettings)
    ).toMatchObject([expectedSettings, expectedSettings]);
  });

  test("has a shared scheme", () => {
    const scheme = parseXml(
      `ios/Sheaf.xcodeproj/xcshareddata/xcschemes/${name}.xcscheme`
    );

    expect(
      findAttributes(scheme, "BuildableReference", "BlueprintIdentifier")
    ).toContain(target.uuid);
  });
});

test.each(["Sheaf", "SheafWidget", "SheafLockScreen"])(
  "%s is entitled to the snapshot file's app group",
  name => {
    const [, appGroupId] = /appGroupId = "(.+)"/.exec(
      readProjectFile("ios/SheafShared/SnapshotFile.swift")
    )!;

    expect(parsePlist(name, "CODE_SIGN_ENTITLEMENTS")).toMatchObject({
      "com.apple.security.application-groups": [appGroupId]
    });
  }
);

test("the watch app asks for no entitlement", () => {
  expect(parsePlist("SheafWatch", "CODE_SIGN_ENTITLEMENTS")).toEqual({});
});

test("a locked phone hides only the widgets that name chats", () => {
  const protectionClasses = ["SheafWidget", "SheafLockScreen"].map(
    name =>
      parsePlist(name, "CODE_SIGN_ENTITLEMENTS")[
        "com.apple.developer.default-data-protection"
      ]
  );

  expect(protectionClasses).toEqual(["NSFileProtectionComplete", undefined]);
});

test.each(["SheafWidget", "SheafLockScreen"])(
  "%s declares WidgetKit's extension point",
  name => {
    expect(parsePlist(name, "INFOPLIST_FILE").NSExtension).toEqual({
      NSExtensionPointIdentifier: "com.apple.widgetkit-extension"
    });
  }
);

test("the watch app names the phone app as its companion", () => {
  expect(parsePlist("SheafWatch", "INFOPLIST_FILE")).toMatchObject({
    WKApplication: true,
    WKCompanionAppBundleIdentifier: appId
  });
});

test("the watch app builds with the watchOS SDK", () => {
  expect(getTarget("SheafWatch").getDefaultBuildSetting("SDKROOT")).toBe(
    "watchos"
  );
});

test.each(["small", "medium", "large"])(
  "Android's %s widget opts out of the lock screen",
  sizeName => {
    const provider = parseXml(
      `android/app/src/main/res/xml/widget_${sizeName}.xml`
    );

    expect(
      findAttributes(provider, "appwidget-provider", "android:widgetCategory")
    ).toEqual(["home_screen|not_keyguard"]);
  }
);
