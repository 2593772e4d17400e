import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '../../../src/components/ui/FormInput';
import {
    deleteAbbreviation,
    saveAbbreviation,
} from '../../../src/features/phrases/abbreviationRepository';
import { PhraseForm } from '../../../src/features/phrases/components/PhraseForm';
import { abbreviationSchema, type Abbreviation } from '../../../src/features/phrases/phrase';
import { useAbbreviations } from '../../../src/features/phrases/usePhrases';
import { PhraseListPage } from './PhraseListPage';

interface AbbreviationFormProps {
    abbreviation?: Abbreviation;
    onSaved: () => void;
}

function AbbreviationForm({ abbreviation, onSaved }: AbbreviationFormProps): ReactNode {
    const { t } = useTranslation('phrases', { keyPrefix: 'abbreviations' });
    const { id, short = '', expansion = '' } = abbreviation ?? {};
    const form = useForm({
        resolver: zodResolver(abbreviationSchema),
        defaultValues: { short, expansion },
    });
    return (
        <PhraseForm
            form={form}
            saveValues={(context, values) => saveAbbreviation(context, { ...values, id })}
            onSaved={onSaved}
        >
            <FormInput
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                form={form}
                name="short"
                nextName="expansion"
                label={t('short')}
                placeholder={t('shortPlaceholder')}
            />
            <FormInput
                multiline
                autoCapitalize="none"
                form={form}
                name="expansion"
                label={t('expansion')}
                placeholder={t('expansionPlaceholder')}
            />
        </PhraseForm>
    );
}

export function AbbreviationsPage(): ReactNode {
    const { t } = useTranslation('phrases', { keyPrefix: 'abbreviations' });
    return (
        <PhraseListPage
            pageId="abbreviations"
            query={useAbbreviations()}
            addLabel={t('add')}
            editLabel={t('edit')}
            getRowText={({ short, expansion }) => ({ title: short, subtitle: expansion })}
            renderForm={(abbreviation, closeForm) => (
                <AbbreviationForm abbreviation={abbreviation} onSaved={closeForm} />
            )}
            deleteItem={deleteAbbreviation}
            restoreItem={saveAbbreviation}
        />
    );
}
