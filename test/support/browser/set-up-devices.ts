import type { Device, DeviceOptions } from "./device";
import { startHarness, type Harness } from "./harness";

/**
 * Registers the Jest hooks of a browser test file. Devices close after each test, which fails when
 * the app logged an unexpected error or warning.
 */
export function setUpDevices() {
  let harness: Harness;
  const devices: Device[] = [];

  beforeAll(async () => {
    harness = await startHarness();
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  afterAll(() => harness?.stop());

  return {
    getHarness: () => harness,
    async openDevice(options?: DeviceOptions) {
      const device = await harness.openDevice(options);
      devices.push(device);
      return device;
    },
  };
}
