import { sql, type Expression, type SqlBool } from 'kysely';
import { ForbiddenError, NotFoundError } from '../http/errors.ts';

/** A SQL condition on one table. The same predicate filters a list and checks a single row. */
export type Predicate = Expression<SqlBool>;

/** Unlike `in`, this accepts an empty list and binds one parameter. */
export function isAnyOf(column: string, ids: readonly string[]): Predicate {
  return sql<SqlBool>`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** Takes the rows that a query found for `ids` in the caller's organisation, each with its predicate's result. */
export function requireVisibleRows<Row extends { id: string; isVisible: SqlBool }>(
  parameterName: string,
  ids: readonly string[],
  rows: Row[],
): Row[] {
  return ids.map((id) =>
    requireVisibleRow(
      parameterName,
      id,
      rows.find((row) => row.id === id),
    ),
  );
}

export function requireVisibleRow<Row extends { isVisible: SqlBool }>(
  parameterName: string,
  id: string,
  row: Row | undefined,
): Row {
  if (!row) {
    throw new NotFoundError(parameterName, id);
  }
  if (!row.isVisible) {
    throw new ForbiddenError(`the caller has no access to ${parameterName} ${id}`);
  }
  return row;
}
