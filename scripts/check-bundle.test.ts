import { findBundleProblems } from "./check-bundle";

const CLEAN_BUNDLE = {
  code: Buffer.from("registerApp()"),
  sourcePaths: ["/index.ts", "/src/app/test/run.tsx", "/node_modules/expo/src/dev/tools.ts"],
  assetByteCount: 70_000_000,
};

test("accepts release code with assets at the limit", () => {
  expect(findBundleProblems(CLEAN_BUNDLE)).toEqual([]);
});

test.each(["/dev/stand-ins/audio.ts", "/test/fakes/audio.ts"])("rejects the module %s", (path) => {
  expect(findBundleProblems({ ...CLEAN_BUNDLE, sourcePaths: [path] })).toEqual([
    `The bundle contains the module ${path}.`,
  ]);
});

test("rejects a test login", () => {
  const code = Buffer.from('signIn("owner@example.com")');

  expect(findBundleProblems({ ...CLEAN_BUNDLE, code })).toEqual([
    'The bundle contains the test credential "owner@example.com".',
  ]);
});

test("rejects assets over 70 MB", () => {
  expect(findBundleProblems({ ...CLEAN_BUNDLE, assetByteCount: 70_000_001 })).toEqual([
    "Assets take 70000001 bytes, over the limit of 70000000.",
  ]);
});
