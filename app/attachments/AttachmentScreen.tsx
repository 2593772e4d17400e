import type { ReactNode } from 'react';

import { findAttachment } from '../../src/features/attachments/attachmentRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { ImageAttachmentView } from './ImageAttachmentView';
import { PdfAttachmentView } from './PdfAttachmentView';

export function AttachmentScreen({ route }: StackScreenProps<'Attachment'>): ReactNode {
    const { attachmentId } = route.params;
    const attachmentQuery = useDataQuery(['attachment', attachmentId], (context) =>
        findAttachment(context, attachmentId),
    );
    return (
        <QueryScreen query={attachmentQuery}>
            {(attachment) =>
                attachment?.kind === 'pdf' ? (
                    <PdfAttachmentView attachment={attachment} />
                ) : (
                    attachment && <ImageAttachmentView attachment={attachment} />
                )
            }
        </QueryScreen>
    );
}
