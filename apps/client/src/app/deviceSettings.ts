export interface DeviceSettings {
  deviceId: string;
  /** The signed-in user whose screens are shown. */
  activeUserId: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
}
