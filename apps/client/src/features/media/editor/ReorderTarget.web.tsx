import type { ReactElement } from 'react';
import type { ReorderTargetProps } from './ReorderTarget';

const DRAG_DATA_TYPE = 'application/x-media-id';

export function ReorderTarget({ mediaId, onDropItem, children }: ReorderTargetProps): ReactElement {
  return (
    <div
      draggable
      style={{ display: 'flex', flex: 1, minWidth: 0 }}
      onDragStart={(event) => event.dataTransfer.setData(DRAG_DATA_TYPE, mediaId)}
      onDragOver={(event) => event.dataTransfer.types.includes(DRAG_DATA_TYPE) && event.preventDefault()}
      onDrop={(event) =>
        event.dataTransfer.types.includes(DRAG_DATA_TYPE) && onDropItem(event.dataTransfer.getData(DRAG_DATA_TYPE))
      }
    >
      {children}
    </div>
  );
}
