const phoneProject = require("./apps/driver/__tests__/support/jest-project");

const nodeProject = (displayName, folder) => ({
  displayName,
  testEnvironment: "node",
  testMatch: [`<rootDir>/${folder}/__tests__/**/*.test.ts`],
  transform: { "\\.[cm]?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  // These ship only as ES modules, which Jest 29 cannot require.
  transformIgnorePatterns: ["/node_modules/(?!(fastify-type-provider-zod|content-disposition)/)"],
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/bench"],
});

const serverProject = nodeProject("server", "apps/server");
const postgresProject = {
  ...serverProject,
  displayName: "postgres",
  testMatch: ["<rootDir>/apps/server/__tests__/postgres/*.test.ts"],
};
const dataProject = { ...serverProject, displayName: "data", testMatch: ["<rootDir>/data-tests/*.test.ts"] };

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject("core", "packages/core"),
    nodeProject("client", "packages/client"),
    { ...serverProject, testPathIgnorePatterns: ["/__tests__/postgres/"] },
    // `npm run test:postgres` sets this, so that `npm test` needs no PostgreSQL.
    ...(process.env.TEST_DATABASE_URL ? [postgresProject] : []),
    // Likewise set by `npm run test:data`.
    ...(process.env.HAULPOST_TEST_DATA ? [dataProject] : []),
    nodeProject("driver", "apps/driver"),
    phoneProject("android"),
    phoneProject("ios"),
  ],
};
