export interface GalleryCommands {
  showNeighbour(step: -1 | 1): void;
  zoomBy(factor: number, focalPoint?: { x: number; y: number }): void;
}
