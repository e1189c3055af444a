// babel-jest, except that a process transforms a module once for both platforms where it can.

const babelJest = require("babel-jest");

// Outside production, babel-preset-expo's output for iOS and Android differs only in these two.
const PLATFORM_DEPENDENT_SOURCE = /EXPO_OS|use dom/;

const resultsByKey = new Map();

function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);

  function transformOnce(source, filePath, options) {
    const platform = PLATFORM_DEPENDENT_SOURCE.test(source) ? babelOptions.caller.platform : "any";
    const key = [platform, options.instrument, filePath, source].join("\0");
    if (!resultsByKey.has(key)) {
      resultsByKey.set(key, transformer.process(source, filePath, options));
    }
    return resultsByKey.get(key);
  }

  return { ...transformer, process: transformOnce };
}

module.exports = { createTransformer };
