import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '../../../src/components/ui/FormInput';
import { PhraseForm } from '../../../src/features/phrases/components/PhraseForm';
import { quickPhraseSchema, type QuickPhrase } from '../../../src/features/phrases/phrase';
import {
    deleteQuickPhrase,
    saveQuickPhrase,
} from '../../../src/features/phrases/quickPhraseRepository';
import { useQuickPhrases } from '../../../src/features/phrases/usePhrases';
import { PhraseListPage } from './PhraseListPage';

interface QuickPhraseFormProps {
    phrase?: QuickPhrase;
    onSaved: () => void;
}

function QuickPhraseForm({ phrase, onSaved }: QuickPhraseFormProps): ReactNode {
    const { t } = useTranslation('phrases', { keyPrefix: 'quickPhrases' });
    const form = useForm({
        resolver: zodResolver(quickPhraseSchema),
        defaultValues: { text: phrase?.text ?? '' },
    });
    return (
        <PhraseForm
            form={form}
            saveValues={(context, values) => saveQuickPhrase(context, { ...phrase, ...values })}
            onSaved={onSaved}
        >
            <FormInput autoFocus multiline form={form} name="text" label={t('field')} />
        </PhraseForm>
    );
}

export function QuickPhrasesPage(): ReactNode {
    const { t } = useTranslation('phrases', { keyPrefix: 'quickPhrases' });
    return (
        <PhraseListPage
            pageId="quickPhrases"
            query={useQuickPhrases()}
            addLabel={t('add')}
            editLabel={t('edit')}
            getRowText={(phrase) => ({ title: phrase.text })}
            renderForm={(phrase, closeForm) => (
                <QuickPhraseForm phrase={phrase} onSaved={closeForm} />
            )}
            deleteItem={deleteQuickPhrase}
            restoreItem={saveQuickPhrase}
        />
    );
}
