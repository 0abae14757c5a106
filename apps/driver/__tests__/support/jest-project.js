/** A Jest project that runs the app's `.test.tsx` files as "android" or "ios", on Expo's preset. */
module.exports = function phoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const here = "<rootDir>/apps/driver/__tests__";
  return {
    displayName: platform,
    testMatch: [`${here}/**/*.test.tsx`],
    testEnvironment: preset.testEnvironment,
    // A timer left by a killed app may fire once more after its test file, and must still find the globals.
    testEnvironmentOptions: { ...preset.testEnvironmentOptions, globalsCleanup: "off" },
    haste: preset.haste,
    transform: preset.transform,
    moduleFileExtensions: preset.moduleFileExtensions,
    resolver: preset.resolver,
    globalSetup: `${here}/support/before-run.ts`,
    setupFiles: [`${here}/support/before-preset.js`, ...preset.setupFiles],
    setupFilesAfterEnv: [`${here}/support/native-views.tsx`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^lucide-react-native/icons/(.+)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|nanoid))",
      ...preset.transformIgnorePatterns.slice(1),
    ],
    roots: ["<rootDir>/apps/driver", "<rootDir>/packages"],
  };
};
