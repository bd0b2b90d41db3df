import type { Job } from '../jobs/jobQueue.ts';

export const jobs: Job<never>[] = [];
