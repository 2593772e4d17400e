import { toSqlBoolean } from '../../database/columnTypes';
import type { DataContext } from '../../database/dataContext';
import { FORM_KINDS, type FormTemplateTable } from '../../database/tables/forms';
import type { FormTemplate, Question, TemplateContent } from './formTemplate';

function toTemplate(row: FormTemplateTable): FormTemplate {
    return {
        id: row.id,
        kind: row.kind,
        title: row.title,
        isPreselected: row.preselected === 1,
        isArchived: row.archived === 1,
        questions: JSON.parse(row.questions) as Question[],
    };
}

export function toTemplateColumns(
    content: TemplateContent,
): Pick<FormTemplateTable, 'kind' | 'title' | 'preselected' | 'questions'> {
    return {
        kind: content.kind,
        title: content.title,
        preselected: toSqlBoolean(content.isPreselected),
        questions: JSON.stringify(content.questions),
    };
}

export async function createTemplate(
    { database, services }: DataContext,
    content: TemplateContent,
): Promise<FormTemplate> {
    const id = services.cryptography.createUuid();
    await database
        .insertInto('formTemplate')
        .values({ ...toTemplateColumns(content), id, archived: 0 })
        .execute();
    return { ...content, id, isArchived: false };
}

/** Includes archived templates. Ordered by kind, then by title. */
export async function listTemplates({ database }: DataContext): Promise<FormTemplate[]> {
    const rows = await database
        .selectFrom('formTemplate')
        .selectAll()
        .orderBy('title', (order) => order.collate('nocase'))
        .execute();
    return FORM_KINDS.flatMap((kind) => rows.filter((row) => row.kind === kind)).map(toTemplate);
}

export async function getTemplate(
    { database }: DataContext,
    templateId: string,
): Promise<FormTemplate> {
    const row = await database
        .selectFrom('formTemplate')
        .selectAll()
        .where('id', '=', templateId)
        .executeTakeFirstOrThrow();
    return toTemplate(row);
}

export async function updateTemplate(
    { database }: DataContext,
    templateId: string,
    content: TemplateContent,
): Promise<void> {
    await database
        .updateTable('formTemplate')
        .set(toTemplateColumns(content))
        .where('id', '=', templateId)
        .execute();
}

export async function setTemplateArchived(
    { database }: DataContext,
    templateId: string,
    isArchived: boolean,
): Promise<void> {
    await database
        .updateTable('formTemplate')
        .set({ archived: toSqlBoolean(isArchived) })
        .where('id', '=', templateId)
        .execute();
}
