import type { SqlBoolean } from '../../database/columnTypes';
import type { DataContext } from '../../database/dataContext';
import { PROFESSIONS, type Profession } from '../../database/tables/core';
import {
    buildInformedConsentTemplate,
    SENSITIVE_AREA_CONSENT_TEMPLATE,
} from './default-templates/consent';
import { buildHealthHistoryTemplate } from './default-templates/healthHistory';
import { INTAKE_TEMPLATE } from './default-templates/intake';
import type { TemplateContent } from './formTemplate';
import { toTemplateColumns } from './templateRepository';

/** Keyed by `default_key`. */
function buildProfessionTemplates(profession: Profession): Record<string, TemplateContent> {
    return {
        [`history.${profession}`]: buildHealthHistoryTemplate(profession),
        [`consent.${profession}`]: buildInformedConsentTemplate(profession),
    };
}

/**
 * Adds the missing defaults and never changes the wording of an existing one. Of the templates
 * that belong to a profession, only those of `profession` stay preselected.
 */
export async function installDefaultTemplates(
    { database, services }: DataContext,
    profession: Profession,
): Promise<void> {
    const templates = {
        intake: INTAKE_TEMPLATE,
        sensitiveAreaConsent: SENSITIVE_AREA_CONSENT_TEMPLATE,
        ...buildProfessionTemplates(profession),
    };
    await database
        .insertInto('formTemplate')
        .values(
            Object.entries(templates).map(([defaultKey, content]) => ({
                ...toTemplateColumns(content),
                id: services.cryptography.createUuid(),
                defaultKey,
                archived: 0,
            })),
        )
        .onConflict((conflict) => conflict.column('defaultKey').doNothing())
        .execute();

    const professionKeys = PROFESSIONS.map(buildProfessionTemplates).flatMap(Object.keys);
    await database
        .updateTable('formTemplate')
        .set('preselected', (builder) =>
            builder('defaultKey', 'in', Object.keys(templates)).$castTo<SqlBoolean>(),
        )
        .where('defaultKey', 'in', professionKeys)
        .execute();
}
