import plist, { type PlistObject } from "plist";
import mobilePackage from "../../apps/mobile/package.json";
import { listProjectFiles, readProjectFile } from "./project-files";
import { findElements, parseXml } from "./xml";

/** For each permission that is not in permissions.ts, the code that needs it. */
const ANDROID_PERMISSION_USES = {
  INTERNET: "OkHttpClientProvider",
  ACCESS_NETWORK_STATE: "registerDefaultNetworkCallback(",
  POST_NOTIFICATIONS: "notifyKit.requestPermission(",
  FOREGROUND_SERVICE: "startForegroundService(",
  FOREGROUND_SERVICE_SPECIAL_USE: "class SyncService",
  RECEIVE_BOOT_COMPLETED: "Intent.ACTION_BOOT_COMPLETED",
  REQUEST_IGNORE_BATTERY_OPTIMIZATIONS:
    "Settings.ACTION_REQUEST_IGNORE_BATTERY_OPTIMIZATIONS",
  SCHEDULE_EXACT_ALARM: "setExactAndAllowWhileIdle(",
  USE_BIOMETRIC: "ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE",
  WAKE_LOCK: "newWakeLock("
};

/** For each usage description, background mode, task and activity type, the code that needs it. */
const IOS_DECLARATION_USES = {
  NSCameraUsageDescription: "PERMISSIONS.IOS.CAMERA",
  NSContactsUsageDescription: "PERMISSIONS.IOS.CONTACTS",
  NSFaceIDUsageDescription: "ACCESS_CONTROL.USER_PRESENCE",
  NSLocalNetworkUsageDescription: "discoverHomeserver(",
  NSLocationWhenInUseUsageDescription: "PERMISSIONS.IOS.LOCATION_WHEN_IN_USE",
  NSMicrophoneUsageDescription: "launchCamera(",
  NSPhotoLibraryAddUsageDescription: "CameraRoll.saveAsset(",
  NSPhotoLibraryUsageDescription: "PERMISSIONS.IOS.PHOTO_LIBRARY",
  fetch: "BackgroundFetch.configure(",
  "com.transistorsoft.fetch": "BackgroundFetch.configure(",
  processing: "BackgroundFetch.scheduleTask(",
  "com.transistorsoft.idle": "com.transistorsoft.idle",
  audio: "Sound.startPlayer(",
  INSendMessageIntent: "communicationInfo"
};

function readSources(pathPattern: RegExp): string {
  return listProjectFiles(pathPattern)
    .filter(filePath => !filePath.includes(".test."))
    .map(readProjectFile)
    .join("\n");
}

function findNames(text: string, pattern: RegExp): Set<string> {
  return new Set(text.match(pattern));
}

const kotlinSource = readSources(/\.kt$/);
const typeScriptSource = readSources(/^(index\.ts|src\/.*\.tsx?)$/);

function listUsedNames(usesByName: Record<string, string>): string[] {
  return Object.entries(usesByName)
    .filter(([, code]) => (kotlinSource + typeScriptSource).includes(code))
    .map(([name]) => name);
}

describe("AndroidManifest.xml", () => {
  const manifest = parseXml("android/app/src/main/AndroidManifest.xml");

  function listDeclaredNames(...tagNames: string[]): Set<string | null> {
    return new Set(
      tagNames
        .flatMap(tagName => findElements(manifest, tagName))
        .filter(element => element.getAttribute("tools:node") !== "remove")
        .map(element => element.getAttribute("android:name"))
    );
  }

  test("declares exactly the services and receivers in the source", () => {
    const classNames = listProjectFiles(/\.kt$/)
      .filter(filePath =>
        /^class \w+ :\s+\w*(Service|Receiver|WidgetProvider)\(/m.test(
          readProjectFile(filePath)
        )
      )
      .map(filePath =>
        filePath.replace(/^.*\/app\/sheaf|\.kt$/g, "").replaceAll("/", ".")
      );

    expect(listDeclaredNames("service", "receiver")).toEqual(
      new Set(classNames)
    );
  });

  test("requests exactly the permissions that the source uses", () => {
    const runtimeNames = findNames(
      readProjectFile("src/platform/permissions.ts"),
      /(?<=PERMISSIONS\.ANDROID\.)\w+|ACCESS_\w+_LOCATION/g
    );
    const usedNames = [
      ...runtimeNames,
      ...listUsedNames(ANDROID_PERMISSION_USES)
    ];

    expect(listDeclaredNames("uses-permission")).toEqual(
      new Set(usedNames.map(name => `android.permission.${name}`))
    );
  });

  test("gives the sync service a type without a daily time limit", () => {
    const service = findElements(manifest, "service").find(
      element =>
        element.getAttribute("android:name") === ".background.SyncService"
    );

    expect(service?.getAttribute("android:foregroundServiceType")).toBe(
      "specialUse"
    );
  });
});

test("Kotlin starts exactly the headless tasks that JavaScript registers", () => {
  const startedNames = findNames(kotlinSource, /(?<=TASK_NAME = ")\w+/g);

  expect(startedNames).toContain("SyncConnection");
  expect(
    findNames(
      typeScriptSource,
      /(?<=AppRegistry\.registerHeadlessTask\(\s*")\w+/g
    )
  ).toEqual(startedNames);
});

test.each([
  ["Push", "startSyncService"],
  ["Alarm", "setAlarm"]
])(
  "%sModule implements exactly the methods of its specification",
  (moduleName, expectedMethod) => {
    const specifiedNames = findNames(
      readProjectFile(`specs/Native${moduleName}Android.ts`),
      /(?<=^ +)\w+(?=\()/gm
    );

    expect(specifiedNames).toContain(expectedMethod);
    expect(
      findNames(
        readSources(new RegExp(`${moduleName}Module\\.kt$`)),
        /(?<=override fun )\w+/g
      )
    ).toEqual(specifiedNames);
  }
);

test("Info.plist declares exactly the capabilities that the source uses", () => {
  const info = plist.parse(
    readProjectFile("ios/Sheaf/Info.plist")
  ) as PlistObject;
  const declaredNames = [
    Object.keys(info).filter(key => key.endsWith("UsageDescription")),
    info.UIBackgroundModes,
    info.BGTaskSchedulerPermittedIdentifiers,
    info.NSUserActivityTypes
  ].flat();

  expect(new Set(declaredNames)).toEqual(
    new Set(listUsedNames(IOS_DECLARATION_USES))
  );
});

test.each(Object.entries(mobilePackage.codegenConfig.ios.modulesProvider))(
  "%s is implemented by %s",
  (moduleName, className) => {
    // A module that emits events extends its generated base class.
    const superclass = `(NSObject|${moduleName}SpecBase)`;

    expect(readSources(/^ios\/.*\.mm$/)).toMatch(
      new RegExp(`@interface ${className} : ${superclass} <${moduleName}Spec>`)
    );
  }
);
