import { deviceChanged, deviceSchema, selectDevice, type Device } from "@/src/lib/store/sync-slice";
import type { AppThunk } from "@/src/lib/store/thunk";

const DEVICE_KEY = "device";
/** Smaller differences are network latency and not worth a write. */
const CLOCK_TOLERANCE_MS = 1000;

export function loadDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, services }) => {
    const stored = await persistence.readValue(DEVICE_KEY, deviceSchema);
    dispatch(deviceChanged(stored.value ?? { clientId: services.system.createUuid() }));
    if (stored.status === "missing") await dispatch(updateDevice({}));
  };
}

export function updateDevice(changes: Partial<Device>): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { persistence }) => {
    dispatch(deviceChanged(changes));
    return persistence.writeValue(DEVICE_KEY, selectDevice(getState()));
  };
}

/** The time on the device's clock in ISO 8601 format. */
export function getDeviceTime(): AppThunk<string> {
  return (_dispatch, _getState, { services }) =>
    new Date(services.system.getCurrentTime()).toISOString();
}

/** The estimated time on the server's clock in ISO 8601 format. */
export function getServerTime(): AppThunk<string> {
  return (_dispatch, getState, { services }) =>
    new Date(services.system.getCurrentTime() + selectDevice(getState()).clockOffset).toISOString();
}

export function updateClockOffset(serverTime: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const clockOffset = Date.parse(serverTime) - services.system.getCurrentTime();
    if (Math.abs(clockOffset - selectDevice(getState()).clockOffset) > CLOCK_TOLERANCE_MS) {
      await dispatch(updateDevice({ clockOffset }));
    }
  };
}
