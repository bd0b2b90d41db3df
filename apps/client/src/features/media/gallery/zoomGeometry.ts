export interface Size {
  width: number;
  height: number;
}

/** Translations are in points from the centre of the viewport, applied after scaling. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Keeps the photo's edges outside the viewport, or the photo centred where it is smaller. */
export function constrainZoom({ scale, x, y }: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const displayScale = scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * displayScale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * displayScale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the pixel under `focalPoint` (from the top left) where it is. */
export function zoomAroundPoint(
  zoom: Zoom,
  factor: number,
  focalPoint: { x: number; y: number },
  photo: Size,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  const x = focalX - ((focalX - zoom.x) * scale) / zoom.scale;
  const y = focalY - ((focalY - zoom.y) * scale) / zoom.scale;
  return constrainZoom({ scale, x, y }, photo, viewport);
}
