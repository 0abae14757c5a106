const phoneProject = require("./apps/driver/__tests__/support/jest-project");

const nodeProject = (displayName, folder) => ({
  displayName,
  testEnvironment: "node",
  testMatch: [`<rootDir>/${folder}/__tests__/**/*.test.ts`],
  transform: { "\\.[cm]?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  // These ship only as ES modules, which Jest 29 cannot require.
  transformIgnorePatterns: [
    "/node_modules/(?!(fastify-type-provider-zod|kdbush|geokdbush|tinyqueue|content-disposition)/)",
  ],
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/bench"],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject("core", "packages/core"),
    nodeProject("client", "packages/client"),
    nodeProject("server", "apps/server"),
    nodeProject("driver", "apps/driver"),
    phoneProject("android"),
    phoneProject("ios"),
  ],
};
