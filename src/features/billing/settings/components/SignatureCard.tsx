import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { useToast } from '../../../../components/ui/overlayContexts';
import { Sheet } from '../../../../components/ui/Sheet';
import { SignaturePad } from '../../../../components/ui/SignaturePad';
import { Typography } from '../../../../components/ui/Typography';
import { useDataMutation } from '../../../../hooks/useDataMutation';
import { useUnsavedInput } from '../../../../hooks/useUnsavedInput';
import {
    encodeSignature,
    isValidSignature,
    type SignatureStroke,
} from '../../../../utils/signature';
import { StoredSignature } from '../../../file-storage/components/StoredSignature';
import { replaceSignature } from '../practiceImages';
import { PracticeImageActions } from './PracticeImageActions';

function SignatureForm({ onSaved }: { onSaved: () => void }): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'signature' });
    const showToast = useToast();
    const [strokes, setStrokes] = useState<SignatureStroke[]>([]);
    useUnsavedInput(strokes.length > 0);

    const saveMutation = useDataMutation(replaceSignature, {
        errorMessage: t('saveFailed'),
        onSuccess() {
            onSaved();
            showToast({ message: t('saved') });
        },
    });

    return (
        <>
            <SignaturePad accessibilityLabel={t('pad')} strokes={strokes} onChange={setStrokes} />
            <Button
                label={t('save')}
                isDisabled={!isValidSignature(strokes)}
                isLoading={saveMutation.isPending}
                onPress={() => saveMutation.mutate(encodeSignature(strokes))}
            />
        </>
    );
}

export function SignatureCard({ fileId }: { fileId: string | null }): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'signature' });
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <Card label={t('title')}>
            {fileId === null ? (
                <Typography variant="caption" color="textSecondary">
                    {t('empty')}
                </Typography>
            ) : (
                <StoredSignature fileId={fileId} accessibilityLabel={t('title')} />
            )}
            <PracticeImageActions
                kind="signature"
                hasImage={fileId !== null}
                onReplace={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <Sheet
                    title={t('title')}
                    isContentDraggable={false}
                    onClose={() => setIsSheetOpen(false)}
                >
                    <SignatureForm onSaved={() => setIsSheetOpen(false)} />
                </Sheet>
            )}
        </Card>
    );
}
