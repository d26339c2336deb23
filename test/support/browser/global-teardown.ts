export default async function tearDown() {
  await globalThis.bundler?.stop();
}
