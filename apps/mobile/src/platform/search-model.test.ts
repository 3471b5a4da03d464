import fs from "node:fs";
import path from "node:path";
import { XcodeProject } from "@bacons/xcode";
import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath
} from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import {
  MOBILE_DIRECTORY,
  readProjectFile
} from "../../../../test/phone-project/project-files";
import { loadSearchModel } from "./search-model";

const mockRun = jest.fn<Promise<ArrayBuffer[]>, [ArrayBuffer[]]>(async () => [
  Float32Array.of(0.5).buffer
]);
const mockLoadModel = jest.fn(async ({ url }: { url: string }) => ({
  fileIdentifier: fs
    .readFileSync(decodeURI(url.replace("file://", "")))
    .toString("ascii", 4, 8),
  inputs: [{ dataType: "float32" }, { dataType: "int32" }],
  run: mockRun
}));

jest.mock("react-native-fast-tflite", () => ({
  loadTensorflowModel: (source: { url: string }) => mockLoadModel(source)
}));
jest.mock("@dr.pogodin/react-native-fs", () => {
  const fileSystem = jest.requireActual(
    "../../../../test/phone-project/mocks/react-native-fs"
  );
  const { readFileSync } = jest.requireActual("node:fs");
  return {
    ...fileSystem,
    MainBundlePath: `${fileSystem.TemporaryDirectoryPath}My Sheaf.app`,
    copyFileAssets: jest.fn(),
    readFile: async (filePath: string) => readFileSync(filePath, "utf8")
  };
});

/** Serves the assets from the directory that build.gradle names. */
function installAndroidApp() {
  jest.replaceProperty(Platform, "OS", "android");
  const [, assetDirectory = ""] =
    /assets\.srcDir\("(.+models)"\)/.exec(
      readProjectFile("android/app/build.gradle")
    ) ?? [];
  jest
    .mocked(copyFileAssets)
    .mockImplementation((assetPath, copyPath) =>
      fs.promises.cp(
        path.join(MOBILE_DIRECTORY, "android/app", assetDirectory, assetPath),
        copyPath
      )
    );
}

/** Copies the Xcode target's directory references into the bundle. */
function installIosApp() {
  jest.replaceProperty(Platform, "OS", "ios");
  const iosDirectory = path.join(MOBILE_DIRECTORY, "ios");
  const project = XcodeProject.open(
    path.join(iosDirectory, "Sheaf.xcodeproj/project.pbxproj")
  );
  const target = project.rootObject.getMainAppTarget("ios")!;
  for (const file of target.getResourcesBuildPhase().props.files) {
    const sourcePath = path.join(
      iosDirectory,
      file.props.fileRef?.props.path ?? ""
    );
    if (sourcePath.includes("assets/models"))
      fs.cpSync(sourcePath, `${MainBundlePath}/${path.basename(sourcePath)}`, {
        recursive: true
      });
  }
}

test.each([
  ["Android", installAndroidApp],
  ["iOS", installIosApp]
])(
  "%s loads the model and vocabulary that its project packages",
  async (_os, installApp) => {
    installApp();

    const { vocabulary } = await loadSearchModel();

    expect(vocabulary).toHaveLength(8000);
    expect(await mockLoadModel.mock.results.at(-1)?.value).toMatchObject({
      fileIdentifier: "TFL3"
    });
  }
);

test("Android's temporary copies are deleted", async () => {
  installAndroidApp();

  await loadSearchModel();

  expect(fs.readdirSync(CachesDirectoryPath)).toEqual([]);
});

test("the inputs are passed in the model's order", async () => {
  installIosApp();
  const model = await loadSearchModel();
  const tokenMask = Float32Array.of(1);

  const vector = await model.runModel(Int32Array.of(7), tokenMask);

  expect(mockRun.mock.lastCall?.[0][0]).toBe(tokenMask.buffer);
  expect(Array.from(vector)).toEqual([0.5]);
});
