import type { DocumentType } from '@childcare/core/documents/document.ts';
import type { DemoRoomName } from './demoPeople.ts';
import type { PictureName } from './demoPictures.ts';

export interface DemoDocument {
  workdaysAgo: number;
  type: DocumentType;
  /** Published unless stated. */
  status?: 'draft' | 'submitted';
  author: string;
  room: DemoRoomName;
  /** `room` tags every child of the room. */
  children: string[] | 'room';
  title: string;
  /** One block a line: `# ` starts a heading and `> ` a quote. */
  body: string;
  outcomes?: string[];
  /** Each picture belongs to all the document's children, unless `children` names those who are in it. */
  pictures?: (PictureName | { name: PictureName; children: string[]; caption?: string })[];
  staffOnly?: boolean;
}
