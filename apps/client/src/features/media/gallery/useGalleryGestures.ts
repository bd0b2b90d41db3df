import type { MediaView } from '@childcare/core/media/media.ts';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clamp, constrainZoom, NO_ZOOM, zoomAroundPoint, type Size, type Zoom } from './zoomGeometry';

const TIMING = { duration: 200 };
const DOUBLE_TAP_SCALE = 2.5;
const CLOSE_DISTANCE = 140;
const PAGE_FRACTION = 0.25;
/** A drag counts as if it went on for this long, so that a short flick is enough. */
const MOMENTUM_SECONDS = 0.15;
/** Drags that start in this bottom strip of a video belong to its scrubber. */
const VIDEO_CONTROLS_HEIGHT = 200;

interface Options {
  item: MediaView;
  index: number;
  count: number;
  viewport: Size;
  onChangeIndex(index: number): void;
  onClose(): void;
}

export interface GalleryGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  /** The index of the visible page, fractional during a swipe. */
  position: SharedValue<number>;
  /** The vertical distance of a drag to close. */
  dragY: SharedValue<number>;
  zoom: SharedValue<Zoom>;
  showPage(index: number): void;
  zoomBy(factor: number, focalPoint?: { x: number; y: number }): void;
}

/** One pan serves moving a zoomed photo, swiping and closing, so that no scroll view competes with the pinch. */
export function useGalleryGestures({ item, index, count, viewport, onChangeIndex, onClose }: Options): GalleryGestures {
  const position = useSharedValue(index);
  const dragY = useSharedValue(0);
  const zoom = useSharedValue(NO_ZOOM);
  const panMode = useSharedValue<'move' | 'page' | 'close' | 'undecided'>('undecided');
  const photo = { width: item.width, height: item.height };
  const isPhoto = item.kind === 'photo';

  function showPage(requestedIndex: number): void {
    'worklet';
    const nextIndex = clamp(requestedIndex, 0, count - 1);
    position.set(withTiming(nextIndex, TIMING));
    zoom.set(NO_ZOOM);
    scheduleOnRN(onChangeIndex, nextIndex);
  }

  function zoomBy(factor: number, focalPoint?: { x: number; y: number }): void {
    'worklet';
    const centre = { x: viewport.width / 2, y: viewport.height / 2 };
    zoom.set(isPhoto ? zoomAroundPoint(zoom.get(), factor, focalPoint ?? centre, photo, viewport) : NO_ZOOM);
  }

  const pinch = usePinchGesture({
    testID: 'gallery-pinch',
    enabled: isPhoto,
    onActivate: () => {
      panMode.set('move');
      position.set(withTiming(index, TIMING));
      dragY.set(withTiming(0, TIMING));
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }),
  });

  const doubleTap = useTapGesture({
    testID: 'gallery-double-tap',
    enabled: isPhoto,
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      const target =
        zoom.get().scale > 1 ? NO_ZOOM : zoomAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, photo, viewport);
      zoom.set(withTiming({ ...target }, TIMING));
    },
  });

  const pan = usePanGesture({
    testID: 'gallery-pan',
    averageTouches: true,
    hitSlop: { bottom: isPhoto ? 0 : -VIDEO_CONTROLS_HEIGHT },
    onBegin: () => panMode.set(zoom.get().scale > 1 ? 'move' : 'undecided'),
    onUpdate: ({ translationX, translationY, changeX, changeY }) => {
      if (panMode.get() === 'undecided' && Math.hypot(translationX, translationY) > 0) {
        panMode.set(Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'close');
      }
      if (panMode.get() === 'move') {
        const { scale, x, y } = zoom.get();
        zoom.set(constrainZoom({ scale, x: x + changeX, y: y + changeY }, photo, viewport));
      } else if (panMode.get() === 'page') {
        position.set(clamp(index - translationX / viewport.width, -PAGE_FRACTION, count - 1 + PAGE_FRACTION));
      } else {
        dragY.set(translationY);
      }
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY }) => {
      if (panMode.get() === 'page') {
        const distance = translationX + velocityX * MOMENTUM_SECONDS;
        showPage(Math.abs(distance) > viewport.width * PAGE_FRACTION ? index - Math.sign(distance) : index);
      } else if (panMode.get() === 'close' && Math.abs(translationY + velocityY * MOMENTUM_SECONDS) > CLOSE_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        dragY.set(withTiming(0, TIMING));
      }
    },
  });

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), position, dragY, zoom, showPage, zoomBy };
}
