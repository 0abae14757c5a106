const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const tseslint = require("typescript-eslint");

const SCREEN_LIBRARIES = ["react", "react/*", "react-*", "@react-*/*", "expo", "expo-*", "@expo/*"];
const NODE_ONLY = ["node:*"];
const workspace = (name) => [`@haulpost/${name}`, `@haulpost/${name}/*`];

/** Imports run driver → client → core ← server, and each workspace is reached through its entry file. */
const mayNotImport = (folder, group) => ({
  files: [`${folder}/src/**`],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          { group, message: "Imports run driver → client → core ← server." },
          {
            regex: "^@haulpost/[^/]+/|^(\\.\\./)+(apps|packages|core|client|server|driver)/(.+/)?src(/|$)",
            message: "Import another workspace by its package name.",
          },
        ],
        paths: [
          {
            name: "lucide-react-native",
            allowTypeImports: true,
            message: "Import icons singly: the barrel adds 2.6 MB.",
          },
        ],
      },
    ],
  },
});

module.exports = defineConfig(
  globalIgnores(["**/dist", "**/.expo", "test-results", "playwright-report", "apps/driver/{android,ios}"]),
  { files: ["apps/driver/**"], extends: [expo], rules: { "import/no-unresolved": "off" } },
  { files: ["**/*.{ts,tsx,mts,js,mjs}"], extends: [tseslint.configs.recommended] },
  { files: ["**/*.js", "**/__tests__/**"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["{apps,packages}/*/src/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-unsafe-return": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  mayNotImport("packages/core", [...SCREEN_LIBRARIES, ...NODE_ONLY, "@haulpost/*"]),
  mayNotImport("packages/client", [
    ...SCREEN_LIBRARIES,
    ...NODE_ONLY,
    ...workspace("server"),
    ...workspace("driver"),
  ]),
  mayNotImport("apps/server", [...SCREEN_LIBRARIES, ...workspace("client"), ...workspace("driver")]),
  mayNotImport("apps/driver", [...NODE_ONLY, ...workspace("server")]),
);
