import { existsSync } from "node:fs";
import path from "node:path";
import { XcodeProject } from "@bacons/xcode";
import plist, { type PlistObject } from "plist";
import appConfig from "../../apps/mobile/app.json";
import mobilePackage from "../../apps/mobile/package.json";
import {
  listProjectFiles,
  MOBILE_DIRECTORY,
  readProjectFile
} from "./project-files";

const ASSET_CATALOG = "ios/Sheaf/Images.xcassets";

function parsePlist(fileName: string) {
  return plist.parse(readProjectFile(`ios/Sheaf/${fileName}`)) as PlistObject;
}

describe("Info.plist", () => {
  const info = parsePlist("Info.plist");

  test("permits an http:// homeserver, with no key that overrides the permission", () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: true
    });
  });

  test("explains local network access", () => {
    expect(info.NSLocalNetworkUsageDescription).toContain("homeserver");
  });

  test("registers the scheme of the single sign-on callback", () => {
    expect(info.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: [appConfig.scheme] }
    ]);
  });

  test("registers the icon font", () => {
    expect(info.UIAppFonts).toContain("Ionicons.ttf");
  });

  test("names launch screen assets that exist", () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen as PlistObject;

    expect(listProjectFiles(/Contents\.json$/)).toEqual(
      expect.arrayContaining([
        `${ASSET_CATALOG}/${UIColorName}.colorset/Contents.json`,
        `${ASSET_CATALOG}/${UIImageName}.imageset/Contents.json`
      ])
    );
  });
});

test("the privacy manifest declares no tracking and no collected data", () => {
  expect(parsePlist("PrivacyInfo.xcprivacy")).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: []
  });
});

test.each(listProjectFiles(/\.(appiconset|imageset)\/Contents\.json$/))(
  "%s lists only images that exist",
  filePath => {
    const directory = path.join(MOBILE_DIRECTORY, path.dirname(filePath));
    const images: { filename: string }[] = JSON.parse(
      readProjectFile(filePath)
    ).images;

    const missingImages = images.filter(
      image => !existsSync(path.join(directory, image.filename))
    );

    expect(missingImages).toEqual([]);
  }
);

test("the app delegate starts the component that index.ts registers", () => {
  expect(readProjectFile("ios/Sheaf/AppDelegate.swift")).toContain(
    `reactNativeFactoryModuleName = "${appConfig.name}"`
  );
});

test("CocoaPods builds the crypto module", () => {
  const podfile = readProjectFile("ios/Podfile");
  const [, podDirectory] =
    /pod 'SheafCrypto', :path => '(.+)'/.exec(podfile) ?? [];

  expect(readProjectFile(`ios/${podDirectory}/SheafCrypto.podspec`)).toContain(
    'name = "SheafCrypto"'
  );
});

describe("Xcode target", () => {
  const project = XcodeProject.open(
    path.join(MOBILE_DIRECTORY, "ios/Sheaf.xcodeproj/project.pbxproj")
  );
  const target = project.rootObject.getMainAppTarget("ios")!;

  test.each(["Debug", "Release"])("has the app's identity in %s", name => {
    const configuration =
      target.props.buildConfigurationList.props.buildConfigurations.find(
        candidate => candidate.props.name === name
      );

    expect(configuration?.props.buildSettings).toMatchObject({
      MARKETING_VERSION: mobilePackage.version,
      PRODUCT_BUNDLE_IDENTIFIER: "app.sheaf",
      PRODUCT_NAME: appConfig.name
    });
  });

  test("has the Podfile's deployment target", () => {
    const version = target.getDefaultBuildSetting("IPHONEOS_DEPLOYMENT_TARGET");

    expect(readProjectFile("ios/Podfile")).toContain(
      `platform :ios, '${version}'`
    );
  });

  test("compiles every source file in its directory, and the widgets' snapshot file", () => {
    const compiledPaths = target
      .getSourcesBuildPhase()
      .props.files.map(file => `ios/${file.props.fileRef?.props.path}`);

    expect(compiledPaths.sort()).toEqual(
      listProjectFiles(
        /^ios\/(Sheaf\/.*|SheafShared\/SnapshotFile)\.(swift|mm?)$/
      ).sort()
    );
  });

  test.each(["Images.xcassets", "PrivacyInfo.xcprivacy"])(
    "bundles %s",
    fileName => {
      const resourcePaths = target
        .getResourcesBuildPhase()
        .props.files.map(file => file.props.fileRef?.props.path);

      expect(resourcePaths).toContain(`Sheaf/${fileName}`);
    }
  );
});
