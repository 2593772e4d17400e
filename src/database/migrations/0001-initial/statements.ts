import { ATTACHMENT_STATEMENTS } from './attachments';
import { BACKUP_STATEMENTS } from './backup';
import { BILLING_STATEMENTS } from './billing';
import { CHART_STATEMENTS } from './chart';
import { CORE_STATEMENTS } from './core';
import { FORM_STATEMENTS } from './forms';
import { MEASURE_STATEMENTS } from './measures';
import { NOTE_STATEMENTS } from './notes';
import { SCHEDULE_STATEMENTS } from './schedule';
import { SEARCH_STATEMENTS } from './search';

export const INITIAL_SCHEMA_STATEMENTS: readonly string[] = [
    ...CORE_STATEMENTS,
    ...SCHEDULE_STATEMENTS,
    ...NOTE_STATEMENTS,
    ...CHART_STATEMENTS,
    ...FORM_STATEMENTS,
    ...MEASURE_STATEMENTS,
    ...ATTACHMENT_STATEMENTS,
    ...BILLING_STATEMENTS,
    ...BACKUP_STATEMENTS,
    ...SEARCH_STATEMENTS,
];
