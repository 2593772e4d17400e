import type { TemplateContent } from '../../src/features/forms/formTemplate';

export type FormRoutes = {
    SendForms: { clientId: string };
    FormResponse: { responseId: string };
    /** Without `templateId`, saving creates a template. */
    TemplateEditor: { content: TemplateContent; templateId?: string };
    TemplatePreview: { content: TemplateContent };
};
