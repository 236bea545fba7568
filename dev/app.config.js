const { name, slug, version, userInterfaceStyle } = require("../app.config");

// The native projects come from the root config. This one adds the browser preview.
module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
};
