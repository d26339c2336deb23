const { createHash } = require("node:crypto");
const { dirname } = require("node:path");
const { pathToFileURL } = require("node:url");
const { transformSync, version } = require("esbuild");

function getTransformOptions(path) {
  return {
    loader: path.endsWith(".tsx") ? "tsx" : "ts",
    format: "cjs",
    target: "node20",
    jsx: "automatic",
    sourcefile: path,
    sourcemap: "inline",
    supported: { "dynamic-import": false },
    define: {
      "import.meta.url": JSON.stringify(pathToFileURL(path).href),
      "import.meta.dirname": JSON.stringify(dirname(path)),
    },
  };
}

/** Jest transformer for tests that run on Node. Unlike Babel, it does not hoist `jest.mock`. */
module.exports = {
  process(source, path) {
    return { code: transformSync(source, getTransformOptions(path)).code };
  },
  getCacheKey(source, path) {
    return createHash("sha1")
      .update(JSON.stringify([version, getTransformOptions(path), source]))
      .digest("hex");
  },
};
