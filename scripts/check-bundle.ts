import { LOGINS } from "@/dev/api/test-logins";

const MAX_ASSET_BYTE_COUNT = 70_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test)\//;
const TEST_CREDENTIALS = new Set(LOGINS.flatMap(({ email, password }) => [email, password]));

type Bundle = {
  /** JavaScript or Hermes bytecode. Both hold ASCII string literals unchanged. */
  code: Buffer;
  /** The `sources` of the source map, relative to the project root. */
  sourcePaths: string[];
  assetByteCount: number;
};

/** Returns one message for each reason why `bundle` must not be released. */
export function findBundleProblems({ code, sourcePaths, assetByteCount }: Bundle) {
  const problems = [
    ...sourcePaths
      .filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path))
      .map((path) => `The bundle contains the module ${path}.`),
    ...[...TEST_CREDENTIALS]
      .filter((credential) => code.includes(credential))
      .map((credential) => `The bundle contains the test credential "${credential}".`),
  ];
  if (assetByteCount > MAX_ASSET_BYTE_COUNT) {
    problems.push(
      `Assets take ${assetByteCount} bytes, over the limit of ${MAX_ASSET_BYTE_COUNT}.`,
    );
  }
  return problems;
}
