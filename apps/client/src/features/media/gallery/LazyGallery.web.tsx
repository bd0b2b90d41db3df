import { lazy, Suspense, type ComponentProps, type ReactElement } from 'react';

const LoadedGallery = lazy(async () => ({ default: (await import('./Gallery')).Gallery }));

/** Keeps the gesture, animation and video libraries out of the first bundle. */
export function Gallery(props: ComponentProps<typeof LoadedGallery>): ReactElement {
  return (
    <Suspense>
      <LoadedGallery {...props} />
    </Suspense>
  );
}
