import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import type { ImageAttachment } from '../../src/features/attachments/attachment';
import { CaptionRow } from '../../src/features/attachments/components/CaptionRow';
import { ComparisonSheet } from '../../src/features/attachments/components/ComparisonSheet';
import { GuideChips } from '../../src/features/attachments/components/GuideChips';
import { ImageCanvas } from '../../src/features/attachments/components/ImageCanvas';
import { useStackNavigation } from '../navigation/stack';
import { AttachmentHeader } from './AttachmentHeader';
import { ViewerLayout } from './ViewerLayout';

function CompareButton({ attachment }: { attachment: ImageAttachment }): ReactNode {
    const { t } = useTranslation('attachments');
    const navigation = useStackNavigation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function openComparison(otherAttachmentId: string): void {
        setIsSheetOpen(false);
        navigation.navigate('PhotoComparison', {
            clientId: attachment.clientId,
            attachmentIds: [attachment.id, otherAttachmentId],
        });
    }

    return (
        <>
            <Button
                icon="copy-outline"
                label={t('comparison.open')}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <ComparisonSheet
                    attachment={attachment}
                    onSelect={openComparison}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

export function ImageAttachmentView({ attachment }: { attachment: ImageAttachment }): ReactNode {
    const [guides, setGuides] = useState({ grid: false, plumbLine: false });
    return (
        <ViewerLayout
            header={<AttachmentHeader attachment={attachment} />}
            controls={
                <>
                    <CaptionRow attachment={attachment} />
                    <GuideChips value={guides} onChange={setGuides} />
                    {attachment.kind === 'photo' && <CompareButton attachment={attachment} />}
                </>
            }
        >
            <ImageCanvas attachment={attachment} guides={guides} />
        </ViewerLayout>
    );
}
