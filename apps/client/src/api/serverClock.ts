import { SERVER_TIME_HEADER } from '@childcare/core/api/route.ts';
import type { DeviceSettings } from '../app/deviceSettings';
import type { Device } from '../device/device';
import type { StoredValue } from '../storage/storedValue';

const MIN_OFFSET_CHANGE_MS = 1000;

/** The device's clock, corrected by its last known offset from the server's. It works offline. */
export interface ServerClock {
  getNow(): Date;
  observeResponse(response: Response, sentAt: number): void;
}

export function createServerClock(device: Device, settings: StoredValue<DeviceSettings>): ServerClock {
  const getOffsetMs = (): number => settings.store.getState().clockOffsetMs;
  return {
    getNow: () => new Date(device.getTime() + getOffsetMs()),
    observeResponse(response, sentAt) {
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      const roundTripMs = device.getTime() - sentAt;
      const clockOffsetMs = Math.round(serverTime - (sentAt + roundTripMs / 2));
      // The measurement is only as exact as the round trip, so a smaller change is noise.
      if (serverTime > 0 && Math.abs(clockOffsetMs - getOffsetMs()) > MIN_OFFSET_CHANGE_MS + roundTripMs / 2) {
        void settings.set({ clockOffsetMs });
      }
    },
  };
}
