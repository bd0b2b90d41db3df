export interface DeviceSettings {
  deviceId: string;
  /** The signed-in user whose screens are shown. */
  activeUserId: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The last invite accepted here. The code is used up, and is kept only to recognise its link. */
  acceptedInviteCode?: string;
}
