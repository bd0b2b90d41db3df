export const DEVICE_STATUSES = ['requested', 'approved', 'revoked'] as const;
export type DeviceStatus = (typeof DEVICE_STATUSES)[number];

/** `permitted` also covers parents, and organisations that do not enforce their register. */
export const IMAGE_ACCESS_LEVELS = ['permitted', 'unregistered', 'requested', 'revoked'] as const;
export type ImageAccess = (typeof IMAGE_ACCESS_LEVELS)[number];

export const DEVICE_NOT_APPROVED_MESSAGE = 'Photos and videos need a device that your service has approved.';
