// Checks the projects that `expo prebuild` generates against the app's privacy guarantees.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const { AndroidConfig } = require("expo/config-plugins");

const MAIN_MANIFEST = "android/app/src/main/AndroidManifest.xml";
const RELEASE_MANIFEST = "android/app/src/release/AndroidManifest.xml";
const EXTRACTION_RULES = "android/app/src/main/res/xml/data_extraction_rules.xml";
const INFO_PLIST = "ios/Rimebox/Info.plist";
const ENTITLEMENTS = "ios/Rimebox/Rimebox.entitlements";
const XCODE_PROJECT = "ios/Rimebox.xcodeproj/project.pbxproj";

const BACKUP_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const BLOCKED_PERMISSIONS = [
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

function readText(filePath) {
  return fs.readFileSync(filePath, "utf8");
}

function requirePattern(filePath, pattern) {
  return [`${filePath} must match ${pattern}`, pattern.test(readText(filePath))];
}

function forbidText(filePath, text) {
  return [`${filePath} must not contain ${text}`, !readText(filePath).includes(text)];
}

/** Libraries merge their own permissions in, so absence is not enough: removal must be explicit. */
async function requirePermissionRemoval(manifestPath, permission) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const entries = (manifest["uses-permission"] ?? [])
    .map((element) => element.$)
    .filter((entry) => entry["android:name"] === permission);
  const isRemoved =
    entries.length > 0 && entries.every((entry) => entry["tools:node"] === "remove");
  return [`${manifestPath} must remove ${permission}`, isRemoved];
}

function requireLinkedClasses(platform, classNames) {
  const autolinkingPath = require.resolve("expo/bin/autolinking");
  const commandArguments = [autolinkingPath, "resolve", "--platform", platform, "--json"];
  const linkedModules = execFileSync(process.execPath, commandArguments, { encoding: "utf8" });
  return classNames.map((className) => [
    `${className} must be autolinked for ${platform}`,
    linkedModules.includes(className),
  ]);
}

function checkAndroidProject() {
  return Promise.all([
    requirePattern(MAIN_MANIFEST, /android:allowBackup="false"/),
    requirePattern(MAIN_MANIFEST, /android:dataExtractionRules="@xml\/data_extraction_rules"/),
    ...BACKUP_DOMAINS.map((domain) =>
      requirePattern(
        EXTRACTION_RULES,
        new RegExp(`<cloud-backup>.*<exclude domain="${domain}" path="\\.".*</cloud-backup>`, "s"),
      ),
    ),
    requirePermissionRemoval(RELEASE_MANIFEST, "android.permission.INTERNET"),
    ...BLOCKED_PERMISSIONS.map((permission) => requirePermissionRemoval(MAIN_MANIFEST, permission)),
    ...requireLinkedClasses("android", ["StoreBillingModule"]),
  ]);
}

function checkIosProject() {
  return [
    forbidText(ENTITLEMENTS, "aps-environment"),
    forbidText(ENTITLEMENTS, "com.apple.developer.icloud"),
    forbidText(INFO_PLIST, "remote-notification"),
    forbidText(INFO_PLIST, "NSMicrophoneUsageDescription"),
    forbidText(INFO_PLIST, "NSPhotoLibrary"),
    forbidText(INFO_PLIST, "UIFileSharingEnabled"),
    requirePattern(INFO_PLIST, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/),
    requirePattern(XCODE_PROJECT, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.rimebox\.watch"?;/),
    requirePattern(XCODE_PROJECT, /WKCompanionAppBundleIdentifier = "?app\.rimebox"?;/),
    requirePattern(XCODE_PROJECT, /SDKROOT = watchos;/),
    requirePattern(XCODE_PROJECT, /RimeboxWatch\.app in Embed Watch Content/),
    ...requireLinkedClasses("apple", [
      "BackupExclusionSubscriber",
      "StoreBillingModule",
      "WatchBridgeModule",
      "WatchBridgeSubscriber",
    ]),
  ];
}

async function checkPrebuild() {
  if (!fs.existsSync("android") || !fs.existsSync("ios")) {
    throw new Error("android/ or ios/ is missing. Run `npx expo prebuild --no-install` first.");
  }
  const checks = [...(await checkAndroidProject()), ...checkIosProject()];
  const failures = checks.filter(([, isMet]) => !isMet).map(([requirement]) => `- ${requirement}`);
  if (failures.length > 0) {
    throw new Error(["Prebuild checks failed:", ...failures].join("\n"));
  }
  console.log(`${checks.length} prebuild checks passed.`);
}

checkPrebuild().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
