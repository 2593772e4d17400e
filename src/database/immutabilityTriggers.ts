import { executeStatements } from './executeStatements';
import type { ImmutabilityRule } from './immutabilityRule';
import { sql } from './kysely';
import type { Database } from './schema';
import { BILLING_IMMUTABILITY_RULES } from './tables/billing';
import { CHART_IMMUTABILITY_RULES } from './tables/chart';
import { CORE_IMMUTABILITY_RULES } from './tables/core';
import { FORM_IMMUTABILITY_RULES } from './tables/forms';
import { MEASURE_IMMUTABILITY_RULES } from './tables/measures';
import { NOTE_IMMUTABILITY_RULES } from './tables/notes';

const TRIGGER_PREFIX = 'immutable_';

const RULES: ImmutabilityRule[] = [
    ...CORE_IMMUTABILITY_RULES,
    ...BILLING_IMMUTABILITY_RULES,
    ...CHART_IMMUTABILITY_RULES,
    ...FORM_IMMUTABILITY_RULES,
    ...MEASURE_IMMUTABILITY_RULES,
    ...NOTE_IMMUTABILITY_RULES,
];

function buildTriggerStatements(rule: ImmutabilityRule): string[] {
    const conditions = {
        insert: rule.rejectInsertWhen,
        update: rule.rejectUpdateWhen,
        delete: rule.rejectDeleteWhen,
    };
    return Object.entries(conditions)
        .filter(([, condition]) => condition !== undefined)
        .map(
            ([operation, condition]) => `
                CREATE TRIGGER ${TRIGGER_PREFIX}${rule.tableName}_${operation}
                BEFORE ${operation} ON ${rule.tableName} WHEN ${condition}
                BEGIN
                    SELECT RAISE(ABORT, '${operation} rejected: ${rule.tableName} row is immutable');
                END`,
        );
}

/** Requires the latest schema version. */
export async function createImmutabilityTriggers(database: Database): Promise<void> {
    await executeStatements(database, RULES.flatMap(buildTriggerStatements));
}

export async function dropImmutabilityTriggers(database: Database): Promise<void> {
    const triggers = await sql<{ name: string }>`
        SELECT name FROM sqlite_master WHERE type = 'trigger' AND name GLOB ${`${TRIGGER_PREFIX}*`}
    `.execute(database);
    await executeStatements(
        database,
        triggers.rows.map(({ name }) => `DROP TRIGGER ${name}`),
    );
}
