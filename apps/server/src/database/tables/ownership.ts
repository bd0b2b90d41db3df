import type { Generated } from 'kysely';

export interface OwnershipTables {
  organisationExport: {
    id: string;
    orgId: string;
    status: Generated<'waiting' | 'running' | 'done' | 'interrupted'>;
    completedCount: Generated<number>;
    totalCount: Generated<number>;
  };
}
