import { readFileSync } from "node:fs";
import path from "node:path";

const RECORDER_SOURCE_PATH = path.join(
  path.dirname(require.resolve("react-native-nitro-sound/package.json")),
  "android/src/main/java/com/margelo/nitro/audiorecorderplayer/Sound.kt"
);

test.each([
  /OutputFormatAndroidType\.WEBM -> .*\s+MediaRecorder\.OutputFormat\.OGG/,
  /AudioEncoderAndroidType\.VORBIS -> .*\s+MediaRecorder\.AudioEncoder\.OPUS/
])("the installed Android recorder has the patched mapping %s", mapping => {
  expect(mapping.test(readFileSync(RECORDER_SOURCE_PATH, "utf8"))).toBe(true);
});

test("the installed widget library gives its bitmaps unpredictable names", () => {
  const sourcePath = path.join(
    path.dirname(require.resolve("react-native-android-widget/package.json")),
    "android/src/main/java/com/reactnativeandroidwidget/RNWidget.java"
  );

  expect(readFileSync(sourcePath, "utf8")).toMatch(
    /String fileName = .*UUID\.randomUUID\(\)/
  );
});
