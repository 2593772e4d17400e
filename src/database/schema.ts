import type { Kysely } from 'kysely';

import type { AttachmentTables } from './tables/attachments';
import type { BillingTables } from './tables/billing';
import type { ChartTables } from './tables/chart';
import type { CoreTables } from './tables/core';
import type { FormTables } from './tables/forms';
import type { MeasureTables } from './tables/measures';
import type { NoteTables } from './tables/notes';
import type { ScheduleTables } from './tables/schedule';

/** Names are camelCase here and snake_case in SQL; Kysely's CamelCasePlugin converts them. */
export interface Schema
    extends
        CoreTables,
        AttachmentTables,
        BillingTables,
        ChartTables,
        FormTables,
        MeasureTables,
        NoteTables,
        ScheduleTables {}

export type Database = Kysely<Schema>;
