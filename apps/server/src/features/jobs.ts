import type { Job } from '../jobs/jobQueue.ts';
import { deleteRemovedMediaFilesJob } from './media/deleteRemovedMediaFiles.ts';

export const jobs: Job<never>[] = [deleteRemovedMediaFilesJob];
