// ESLint's own check for import circles skips type imports, so this one is used.
module.exports = {
  forbidden: [
    { name: "no-circle-of-files", severity: "error", from: {}, to: { circular: true } },
    {
      name: "no-circle-of-server-folders",
      severity: "error",
      scope: "folder",
      from: { path: "^apps/server/src/[^/]+$" },
      to: { circular: true },
    },
  ],
  options: { tsPreCompilationDeps: true, exclude: "(^|/)(node_modules|dist)/" },
};
