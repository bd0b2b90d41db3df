import { availableParallelism } from 'node:os';

// Each worker runs a server with up to 15 connections, and PostgreSQL allows 100 by default.
export const WORKER_COUNT = Math.max(1, Math.min(3, availableParallelism() - 1));
