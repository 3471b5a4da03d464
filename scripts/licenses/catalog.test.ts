import { findUnlistedDependencies } from "./catalog";

test.each([
  ['implementation("org.example:library:1.0")', ["org.example:library"]],
  ["pod 'Example', '~> 1.0'", ["Example"]],
  ['  spec.dependency "Example/Core"', ["Example/Core"]],
  ['implementation("com.alphacephei:vosk-android:0.3.75")', []],
  ["pod 'SheafCrypto', :path => '../cpp'", []]
])("%s has the unlisted dependencies %j", (buildFileText, expected) => {
  expect(findUnlistedDependencies(buildFileText)).toEqual(expected);
});
