import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database.ts';
import bundledFrameworks from './bundledFrameworks.json' with { type: 'json' };

/** Gives a new organisation its own editable copy of EYLF, MTOP and NQS. */
export async function installBundledFrameworks(database: Database, orgId: string): Promise<void> {
  for (const [frameworkIndex, { code, name, version, attribution, outcomes }] of bundledFrameworks.entries()) {
    const frameworkId = randomUUID();
    await database
      .insertInto('framework')
      .values({
        id: frameworkId,
        orgId,
        code,
        name: `${name} (version ${version})`,
        attribution,
        sortIndex: frameworkIndex,
      })
      .execute();

    const identifiedOutcomes = outcomes.map((outcome) => ({ ...outcome, id: randomUUID() }));
    const rows = identifiedOutcomes.map(({ parentCode, ...outcome }, sortIndex) => ({
      ...outcome,
      orgId,
      frameworkId,
      parentOutcomeId: identifiedOutcomes.find((parent) => parent.code === parentCode)?.id ?? null,
      sortIndex,
    }));
    await database.insertInto('outcome').values(rows).execute();
  }
}
