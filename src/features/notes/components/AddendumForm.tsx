import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { InputField } from '../../../components/ui/InputField';
import { useToast } from '../../../components/ui/overlayContexts';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';
import { TEXT_LIMITS } from '../../../utils/textLimits';
import { usePhraseInput } from '../../phrases/usePhraseInput';
import { addAddendum, findAddendumError, type NewAddendum } from '../addendumRepository';

interface AddendumFormProps extends Omit<NewAddendum, 'text'> {
    onSaved: () => void;
}

export function AddendumForm({ noteId, kind, onSaved }: AddendumFormProps): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'addendum' });
    const showToast = useToast();
    const [text, setText] = useState('');
    const [isSubmitted, setIsSubmitted] = useState(false);
    const { inputProps } = usePhraseInput(text, setText);
    const addendum = { noteId, kind, text };
    const error = findAddendumError(addendum);
    const { mutate, isPending } = useDataMutation(addAddendum, {
        errorMessage: t('failed'),
        onSuccess() {
            showToast({ message: t(`${kind}.saved`) });
            onSaved();
        },
    });
    useUnsavedInput(text !== '');

    function submitAddendum(): void {
        setIsSubmitted(true);
        if (error === undefined) {
            mutate(addendum);
        }
    }

    return (
        <>
            <InputField
                {...inputProps}
                autoFocus
                multiline
                label={t(`${kind}.field`)}
                hint={t(`${kind}.hint`)}
                error={isSubmitted ? error : undefined}
                scrollEnabled
                style={styles.input}
                characterLimit={TEXT_LIMITS.document}
            />
            <Button
                variant={kind === 'enteredInError' ? 'danger' : 'primary'}
                label={t(`${kind}.submit`)}
                isLoading={isPending}
                onPress={submitAddendum}
            />
        </>
    );
}

// Longer text scrolls, so that the cursor and the button stay above the keyboard.
const styles = StyleSheet.create({ input: { maxHeight: 160 } });
