import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../src/components/ui/ActionSheet';
import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { ListRow } from '../../src/components/ui/ListRow';
import { OverflowMenu } from '../../src/components/ui/OverflowMenu';
import { useToast } from '../../src/components/ui/overlayContexts';
import { QueryView } from '../../src/components/ui/QueryView';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { Screen } from '../../src/components/ui/Screen';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { KIND_ICONS } from '../../src/features/forms/components/kindIcons';
import type { FormTemplate, TemplateContent } from '../../src/features/forms/formTemplate';
import { listTemplates, setTemplateArchived } from '../../src/features/forms/templateRepository';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

const EMPTY_TEMPLATE: TemplateContent = {
    kind: 'intake',
    title: '',
    isPreselected: false,
    questions: [],
};

function TemplateRow({ template }: { template: FormTemplate }): ReactNode {
    const { t } = useTranslation(['forms', 'common']);
    const navigation = useStackNavigation();
    const showToast = useToast();
    const { id: templateId, isArchived, ...content } = template;
    const { kind, title, questions } = content;

    const archiveMutation = useDataMutation(
        (context, shouldArchive: boolean) =>
            setTemplateArchived(context, templateId, shouldArchive),
        {
            errorMessage: t('common:saveFailed'),
            onSuccess: (_result, shouldArchive) =>
                showToast({
                    message: t(shouldArchive ? 'templates.archived' : 'templates.unarchived'),
                }),
        },
    );

    const actions: SheetAction[] = [
        {
            icon: 'eye-outline',
            label: t('templates.preview'),
            onPress: () => navigation.navigate('TemplatePreview', { content }),
        },
        {
            icon: 'copy-outline',
            label: t('templates.duplicate'),
            onPress: () =>
                navigation.navigate('TemplateEditor', {
                    content: {
                        ...content,
                        title: t('templates.copyTitle', { title }),
                        isPreselected: false,
                    },
                }),
        },
        {
            icon: 'archive-outline',
            label: t(isArchived ? 'templates.unarchive' : 'templates.archive'),
            onPress: () => archiveMutation.mutate(!isArchived),
        },
    ];

    return (
        <ListRow
            icon={KIND_ICONS[kind]}
            title={title}
            subtitle={t('templates.summary', { kind: t(`kinds.${kind}`), count: questions.length })}
            onPress={() => navigation.navigate('TemplateEditor', { content, templateId })}
            trailing={
                <OverflowMenu
                    variant="plain"
                    title={title}
                    accessibilityLabel={t('templates.actions', { title })}
                    actions={actions}
                />
            }
        />
    );
}

function TemplateGroup({
    title,
    templates,
}: {
    title: string;
    templates: FormTemplate[];
}): ReactNode {
    if (templates.length === 0) {
        return null;
    }
    return (
        <>
            <SectionLabel text={title} />
            <RowGroup>
                {templates.map((template) => (
                    <TemplateRow key={template.id} template={template} />
                ))}
            </RowGroup>
        </>
    );
}

export function TemplatesPage(): ReactNode {
    const { t } = useTranslation('forms', { keyPrefix: 'templates' });
    const navigation = useStackNavigation();
    const query = useDataQuery(['formTemplates'], listTemplates);
    return (
        <Screen
            width="form"
            header={<StackHeader title={t('title')} />}
            footer={
                <Button
                    icon="add"
                    label={t('create')}
                    onPress={() =>
                        navigation.navigate('TemplateEditor', { content: EMPTY_TEMPLATE })
                    }
                />
            }
        >
            <Banner tone="neutral" message={t('localRules')} />
            <QueryView query={query}>
                {(templates) => (
                    <>
                        <TemplateGroup
                            title={t('activeGroup')}
                            templates={templates.filter(({ isArchived }) => !isArchived)}
                        />
                        <TemplateGroup
                            title={t('archivedGroup')}
                            templates={templates.filter(({ isArchived }) => isArchived)}
                        />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
