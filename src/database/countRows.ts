import type { SelectQueryBuilder } from 'kysely';

import { sql } from './kysely';

/** `query` must have no GROUP BY or LIMIT clause. */
export async function countRows<Tables, TableName extends keyof Tables>(
    query: SelectQueryBuilder<Tables, TableName, object>,
): Promise<number> {
    const { rowCount } = await query
        .select(sql<number>`count(*)`.as('rowCount'))
        .$castTo<{ rowCount: number }>()
        .executeTakeFirstOrThrow();
    return rowCount;
}
