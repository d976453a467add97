const path = require("node:path");
const { require: requireTypeScript } = require("tsx/cjs/api");

const { createAppConfig } = requireTypeScript("../app.config.ts", __filename);
// A development build is compiled from the repository root, so its native settings do not apply here.
const { plugins, locales, android, ...config } = createAppConfig(process.env);

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  icon: path.join("..", config.icon),
  android: { package: android.package },
};
