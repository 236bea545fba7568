// Usage: node scripts/checkReleaseBundles.js <output directory of `expo export --source-maps`>
// Fails unless each platform's bundle holds the app and no development or test module.

const { readdirSync, readFileSync } = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench)\/|\.test\.jsx?$|\/react-native-web\//;

function listBundleSources(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, "_expo/static/js", platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

for (const platform of PLATFORMS) {
  const sources = listBundleSources(process.argv[2], platform);
  if (!sources.some((source) => /^\/?src\/App\.jsx$/.test(source))) {
    throw new Error(`the ${platform} bundle does not contain src/App.jsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
}
