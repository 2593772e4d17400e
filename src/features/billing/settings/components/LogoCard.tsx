import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/ui/Card';
import { useToast } from '../../../../components/ui/overlayContexts';
import { useDataMutation } from '../../../../hooks/useDataMutation';
import { useImagePicker } from '../../../file-storage/useImagePicker';
import { usePractice } from '../../../practice/usePractice';
import { importLogo } from '../practiceImages';
import { PracticeImageActions } from './PracticeImageActions';

export function LogoCard(): ReactNode {
    const { t } = useTranslation('billing', { keyPrefix: 'logo' });
    const { logoFileId } = usePractice();
    const showToast = useToast();
    const pickImages = useImagePicker();
    const importMutation = useDataMutation(importLogo, {
        errorMessage: t('saveFailed'),
        onSuccess: () => showToast({ message: t('saved') }),
    });

    async function pickLogo(): Promise<void> {
        const [uri] = await pickImages({ source: 'library', allowsMultiple: false });
        if (uri !== undefined) {
            importMutation.mutate(uri);
        }
    }

    return (
        <Card label={t('title')}>
            <PracticeImageActions
                kind="logo"
                hasImage={logoFileId !== null}
                isReplacing={importMutation.isPending}
                onReplace={() => void pickLogo()}
            />
        </Card>
    );
}
