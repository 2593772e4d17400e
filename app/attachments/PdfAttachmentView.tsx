import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../designs/tokens';
import { FailureState } from '../../src/components/ui/FailureState';
import { QueryView } from '../../src/components/ui/QueryView';
import { Typography } from '../../src/components/ui/Typography';
import { createStyleHook } from '../../src/components/ui/useTheme';
import type { PdfAttachment } from '../../src/features/attachments/attachment';
import { CaptionRow } from '../../src/features/attachments/components/CaptionRow';
import { useDecryptedPdfUri } from '../../src/features/attachments/useDecryptedPdfUri';
import type { PdfViewerProps } from '../../src/services/documentServices';
import { useServices } from '../../src/services/ServicesContext';
import { AttachmentHeader } from './AttachmentHeader';
import { PdfPasswordPrompt } from './PdfPasswordPrompt';
import { ViewerLayout } from './ViewerLayout';

type FailureReason = Parameters<PdfViewerProps['onError']>[0];

export function PdfAttachmentView({ attachment }: { attachment: PdfAttachment }): ReactNode {
    const { t } = useTranslation('attachments');
    const styles = useStyles();
    const { PdfViewer } = useServices();
    const uriQuery = useDecryptedPdfUri(attachment.fileId);
    const [password, setPassword] = useState<string>();
    const [failureReason, setFailureReason] = useState<FailureReason | null>(null);
    const [pageCount, setPageCount] = useState<number | null>(null);
    const [pageNumber, setPageNumber] = useState(1);
    const header = <AttachmentHeader attachment={attachment} />;

    if (failureReason === 'passwordRequired') {
        return (
            <PdfPasswordPrompt
                header={header}
                wasPasswordRejected={password !== undefined}
                onSubmit={(enteredPassword) => {
                    setPassword(enteredPassword);
                    setFailureReason(null);
                }}
            />
        );
    }

    const controls = (
        <>
            {pageCount !== null && (
                <Typography variant="label" color="textSecondary" align="center">
                    {t('pdf.pagePosition', { pageNumber, pageCount })}
                </Typography>
            )}
            <CaptionRow attachment={attachment} />
        </>
    );

    return (
        <ViewerLayout header={header} controls={controls}>
            <View style={styles.frame}>
                {failureReason === 'unreadable' ? (
                    <FailureState
                        title={t('pdf.unreadableTitle')}
                        message={t('pdf.unreadableMessage')}
                        onRetry={() => setFailureReason(null)}
                    />
                ) : (
                    <QueryView query={uriQuery}>
                        {(uri) => (
                            <PdfViewer
                                uri={uri}
                                password={password}
                                onLoad={setPageCount}
                                onPageChange={setPageNumber}
                                onError={setFailureReason}
                            />
                        )}
                    </QueryView>
                )}
            </View>
        </ViewerLayout>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    frame: { flex: 1, overflow: 'hidden', borderRadius: radii.md, backgroundColor: colors.chip },
}));
