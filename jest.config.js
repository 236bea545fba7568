const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@noble",
  "@shopify/flash-list",
  "color",
  "standard-navigation",
  "uuid",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
};

// A zone with daylight saving and a negative UTC offset exposes date errors that UTC hides.
process.env.TZ = "America/Chicago";

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["**/*.test.js"],
    },
    {
      ...sharedOptions,
      displayName: "app",
      preset: "jest-expo",
      resolver: "react-native-worklets/jest/resolver",
      testMatch: ["**/*.test.jsx"],
      setupFilesAfterEnv: ["<rootDir>/test/setupApp.js"],
    },
  ],
};
