module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Jest runs CommonJS, where import() is unavailable.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
