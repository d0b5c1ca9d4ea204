import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

function npxJson(...args) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const options = { cwd: new URL("../..", import.meta.url), env, maxBuffer: 2 ** 26 };
  return JSON.parse(execFileSync("npx", ["--no", "--", ...args, "--json"], options));
}

const config = npxJson("expo", "config", "--type", "introspect");
const { android, ios } = config._internal.modResults;

/** Those that the manifests of the linked libraries ask for. */
function libraryPermissions() {
  const linked = (command) => npxJson("expo-modules-autolinking", command, "--platform", "android");
  const folders = [
    ...linked("resolve").modules.flatMap(({ projects }) => projects),
    ...Object.values(linked("react-native-config").dependencies).map((it) => it.platforms.android),
  ];
  return folders
    .map(({ sourceDir }) => join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((file) => [...`${readFileSync(file)}`.matchAll(/<uses-permission[^>]*name="(.+?)"/g)])
    .map(([, name]) => name);
}

test("the Android app asks for no permission beyond these, its libraries' included", () => {
  const asked = new Set(libraryPermissions());
  for (const { $: permission } of android.manifest.manifest["uses-permission"]) {
    asked[permission["tools:node"] === "remove" ? "delete" : "add"](permission["android:name"]);
  }
  assert.deepEqual([...asked].map((name) => name.split(".").pop()).sort(), [
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
    // The camera needs it before Android 10.
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android gives the records more than AsyncStorage's 6 MB, and keeps them out of backups", () => {
  const size = android.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB");
  assert.equal(size.value, "100");
  assert.equal(android.manifest.manifest.application[0].$["android:allowBackup"], "false");
});

test("the iOS app asks only for the camera and the photo library", () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(asked.sort(), ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"]);
});

test("the iOS app has the scene life cycle, may send in the background, and may ask if it can dial", () => {
  const { infoPlist } = ios;
  assert.ok(infoPlist.UIApplicationSceneManifest.UISceneConfigurations);
  assert.ok(infoPlist.UIBackgroundModes.includes("processing"));
  assert.deepEqual(infoPlist.LSApplicationQueriesSchemes, ["tel"]);
});

test("both stores get the same build number", () => {
  assert.ok(config.android.versionCode > 0);
  assert.equal(ios.infoPlist.CFBundleVersion, String(config.android.versionCode));
});
