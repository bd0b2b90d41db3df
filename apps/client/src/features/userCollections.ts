import type { UserCollectionDefinition } from '../storage/userCollection';
import { attendanceEventCollection } from './attendance/attendanceWrite';
import { captureCollection } from './capture/captureStore';
import { careEntryCollection } from './care/careWrite';
import { documentCollections } from './documents/documentCollections';
import { commentDraftCollection } from './engagement/commentDraftCollection';
import { answerDraftCollection, formDraftCollection } from './forms/formStorage';
import { localFileCollection } from './media/localFiles';
import { messageDraftCollection } from './messages/messageDraftCollection';
import { homePostDraftCollection } from './parentInput/homePostWrite';
import { roomSelectionCollection } from './rooms/roomSelectionCollection';

/** Every per-user collection. They are loaded before the user's first screen. */
export const userCollections: UserCollectionDefinition<unknown>[] = [
  attendanceEventCollection,
  captureCollection,
  careEntryCollection,
  ...documentCollections,
  commentDraftCollection,
  answerDraftCollection,
  formDraftCollection,
  homePostDraftCollection,
  localFileCollection,
  messageDraftCollection,
  roomSelectionCollection,
];
