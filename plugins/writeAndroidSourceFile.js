const fs = require("node:fs/promises");
const path = require("node:path");

/** Writes `contents` to `relativePath` under android/app/src, from inside an Android mod. */
async function writeAndroidSourceFile(config, relativePath, contents) {
  const filePath = path.join(config.modRequest.platformProjectRoot, "app/src", relativePath);
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  await fs.writeFile(filePath, contents);
}

module.exports = { writeAndroidSourceFile };
