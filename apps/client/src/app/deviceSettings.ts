export interface DeviceSettings {
  deviceId: string;
  /** The signed-in user whose screens are shown. */
  activeUserId: string | null;
  /** The lock screen is shown, if the device is shared. */
  isLocked: boolean;
  /** Device time of the last touch or key press on a shared device. */
  lastActiveAt: number;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The last invite accepted here. The code is used up, and is kept only to recognise its link. */
  acceptedInviteCode?: string;
}
