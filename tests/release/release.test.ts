import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, it } from "node:test";
import { exportApp, RELEASE_ENVIRONMENT, runExpo } from "./exportApp";

const DEV_ONLY_TEXTS = [
  "kemudi-dev-password",
  "ayu@kemudi.test",
  "emitClaimStatus",
  "promptAnswer",
  "browser preview",
  "555 0199",
];

describe("production bundles", () => {
  for (const platform of ["android", "ios"] as const) {
    it(`exports ${platform} with no stand-in or test login`, () => {
      const bundleDirectory = path.join(exportApp(platform), "_expo/static/js", platform);

      const bundle = readFileSync(path.join(bundleDirectory, readdirSync(bundleDirectory)[0]), "latin1");

      assert.ok(bundle.includes("Call assistance"));
      assert.deepEqual(
        DEV_ONLY_TEXTS.filter((text) => bundle.includes(text)),
        [],
      );
    });
  }
});

describe("native configuration", () => {
  const { android, ios } = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]))._internal.modResults;

  it("asks Android only for permissions that the app uses", () => {
    const permissions = android.manifest.manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

    assert.deepEqual(permissions.sort(), [
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("asks iOS only for permissions that the app uses", () => {
    const purposeKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

    assert.deepEqual(purposeKeys.sort(), [
      "NSCameraUsageDescription",
      // For the development launcher. Its build phase removes this key from a release.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("raises the size of Android's storage", () => {
    assert.equal(android.gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB").value, "100");
  });

  it("refuses a release with a cleartext server address", () => {
    assert.throws(
      () => runExpo(["config"], { ...RELEASE_ENVIRONMENT, API_URL: "http://api.kemudi.test" }),
      /needs an https API_URL/,
    );
  });
});
