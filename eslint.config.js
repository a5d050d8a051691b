const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "test/**"];

/** Each layer of src/ may import only the layers before it. */
const LAYERS = [
  ["constants", "types", "utils", "locales"],
  ["services"],
  ["context", "hooks"],
  ["components"],
  ["app"],
  ["platform"],
];

/** Native modules that only src/platform/ imports; the app receives them as dependencies. */
const PLATFORM_PACKAGES = [
  "react-native-maps",
  "expo-asset",
  "expo-file-system",
  "expo-linking",
  "expo-localization",
  "expo-location",
  "expo-network",
  "expo-sharing",
  "@react-native-async-storage/async-storage",
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(index + 1).flat()),
}));

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "dev/public", "data", "android", "ios", "test-results"]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    extends: [typescriptEslint.configs.recommended],
    settings: { "import/resolver": { typescript: true } },
    rules: {
      // A `require` inside a function is how Metro defers loading JSON content and assets.
      "@typescript-eslint/no-require-imports": [
        "error",
        { allow: ["^@content/", "^@/locales/", "^@assets/", "^nativewind/preset$"] },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // The type checker covers these, and the rules parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: "./src/App.tsx", from: "./src/platform" },
            { target: "./src", from: ["./dev", "./test", "./scripts"] },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: [...TEST_FILES, "src/platform/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [
            ...PLATFORM_PACKAGES,
            { name: "react-native", importNames: ["Share", "Linking"] },
            {
              name: "lucide-react-native",
              allowTypeImports: true,
              message: "Import icons singly from lucide-react-native/icons/.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/services/**", "src/utils/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "node:*"] }] },
  },
  {
    files: ["src/**/*.tsx"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "label",
              "title",
              "subtitle",
              "message",
              "placeholder",
              "aria-label",
              "accessibilityLabel",
              "accessibilityHint",
            ],
          },
        },
      ],
    },
  },
]);
