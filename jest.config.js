const { availableParallelism } = require("node:os");

/** Packages published only as ES modules, which Jest cannot load untransformed. */
const ES_MODULE_PACKAGES = ["cmu-pronouncing-dictionary", "entities", "kysely"];

/** Packages whose React Native entry point needs Babel. Each name is a prefix. */
const REACT_NATIVE_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@reduxjs",
  "@shopify",
  "expo",
  "i18next",
  "immer",
  "react-i18next",
  "react-native",
  "react-redux",
  "standard-navigation",
  "ts-fsrs",
];

const SOURCE_PATTERN = "\\.[jt]sx?$";

const nodeProject = {
  testEnvironment: "node",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transform: { [SOURCE_PATTERN]: "<rootDir>/test/support/esbuild-transformer.js" },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
};

function createScreenProject(platform) {
  const { watchPlugins, maxWorkers, passWithNoTests, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  const [babelJest, babelOptions] = preset.transform[SOURCE_PATTERN];
  // Metro passes this flag for `experiments.reactCompiler`, so tests run the code that phones run.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    ...preset,
    transform: { ...preset.transform, [SOURCE_PATTERN]: [babelJest, { ...babelOptions, caller }] },
    displayName: platform,
    testMatch: ["<rootDir>/test/screens/**/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/support/set-up-screen-tests.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES].join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

/** @type {import("jest").Config} */
module.exports = {
  // The first screen test of a run also waits for Babel to transform React Native.
  testTimeout: 240_000,
  // Jest's default leaves one core free, which makes a run on two cores serial.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/(screens|e2e)/"],
    },
    createScreenProject("ios"),
    createScreenProject("android"),
    {
      ...nodeProject,
      displayName: "e2e",
      testMatch: ["<rootDir>/test/e2e/**/*.test.ts"],
      globalSetup: "<rootDir>/test/support/browser/global-setup.ts",
      globalTeardown: "<rootDir>/test/support/browser/global-teardown.ts",
    },
  ],
};
