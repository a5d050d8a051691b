const path = require("node:path");

/** Packages that ship only ES modules or untranspiled React Native code. */
const TRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native(-community)?/.*",
  "expo.*",
  "@expo(-google-fonts)?/.*",
  "@react-navigation/.*",
  "@shopify/flash-list",
  "standard-navigation",
  "nativewind",
  "lucide-react-native",
  "react-error-boundary",
  "flatbush",
  "flatqueue",
  "polylabel",
  "tinyqueue",
];

const sharedConfig = {
  // The same path aliases as in tsconfig.json.
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@content/(.*)$": "<rootDir>/content/$1",
    // Metro reads this component from source, where the worklets plugin can transform it.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  modulePathIgnorePatterns: ["<rootDir>/scripts/geography/node_modules", "<rootDir>/dev/dist"],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join("|")})/)`],
};

function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/src/platform/**/*.test.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: [path.join(__dirname, "test/support/setupPhoneTests.ts")],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/platform/"],
      transform: {
        "\\.m?[jt]s$": [
          "babel-jest",
          {
            configFile: false,
            presets: [
              ["@babel/preset-env", { targets: { node: "current" } }],
              "@babel/preset-typescript",
            ],
          },
        ],
      },
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
