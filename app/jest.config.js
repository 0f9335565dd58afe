const COMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@sentry",
  "@shopify",
  "@gorhom",
  "nativewind",
  "standard-navigation",
  "react-redux",
  "@reduxjs",
  "immer",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/*.test.js"],
  setupFiles: ["<rootDir>/test/support/nativeParts.js"],
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join("|")})`],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/support/noStyles.js",
    "^axios$": "<rootDir>/../node_modules/axios/dist/node/axios.cjs",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
});

module.exports = {
  projects: ["ios", "android"].map(project),
  globalSetup: "<rootDir>/test/support/startServer.js",
  globalTeardown: "<rootDir>/test/support/stopServer.js",
  testTimeout: 180_000,
  maxWorkers: 2,
};
