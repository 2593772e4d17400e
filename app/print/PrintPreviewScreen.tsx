import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../designs/tokens';
import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { FailureState } from '../../src/components/ui/FailureState';
import { Column, Row } from '../../src/components/ui/Flex';
import { Screen } from '../../src/components/ui/Screen';
import { printDocument, shareDocument } from '../../src/features/pdf-export/documentOutput';
import { deletePreparedDocument } from '../../src/features/pdf-export/preparedDocument';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useServices } from '../../src/services/ServicesContext';
import type { StackScreenProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';

/** The print options and the preview. */
const PRINT_SCREEN_COUNT = 2;

export function PrintPreviewScreen({
    navigation,
    route,
}: StackScreenProps<'PrintPreview'>): ReactNode {
    const { t } = useTranslation(['print', 'common']);
    const { document } = route.params;
    const { previewUri, protectedUri, pageCount, omissionCount } = document;
    const services = useServices();
    const [pageNumber, setPageNumber] = useState(1);
    const [hasViewerFailed, setHasViewerFailed] = useState(false);
    const printMutation = useDataMutation(printDocument, {
        errorMessage: t('preview.printFailed'),
    });
    const shareMutation = useDataMutation(shareDocument, {
        errorMessage: t('preview.shareFailed'),
    });

    useEffect(() => () => void deletePreparedDocument(services, document), [services, document]);

    return (
        <Screen
            isScrollable={false}
            header={
                <StackHeader
                    title={t('preview.title')}
                    subtitle={t('preview.pageNumber', { pageNumber, pageCount })}
                    actions={
                        <Button
                            isCompact
                            variant="raised"
                            label={t('common:done')}
                            onPress={() => navigation.pop(PRINT_SCREEN_COUNT)}
                        />
                    }
                />
            }
            footer={
                <Row gap="md">
                    <Button
                        grows
                        variant="raised"
                        icon="print-outline"
                        label={t('preview.print')}
                        isLoading={printMutation.isPending}
                        onPress={() => printMutation.mutate(document)}
                    />
                    <Button
                        grows
                        icon="share-outline"
                        label={t('preview.share')}
                        isLoading={shareMutation.isPending}
                        onPress={() => shareMutation.mutate(document)}
                    />
                </Row>
            }
        >
            <Column flex={1} gap="md" style={styles.content}>
                {protectedUri !== null && (
                    <Banner tone="success" icon="lock-closed" message={t('preview.protected')} />
                )}
                {omissionCount > 0 && (
                    <Banner message={t('preview.omissions', { count: omissionCount })} />
                )}
                {hasViewerFailed ? (
                    <FailureState
                        title={t('preview.failedTitle')}
                        message={t('preview.failedMessage')}
                        onRetry={() => setHasViewerFailed(false)}
                    />
                ) : (
                    <services.PdfViewer
                        uri={previewUri}
                        onLoad={() => setPageNumber(1)}
                        onPageChange={setPageNumber}
                        onError={() => setHasViewerFailed(true)}
                    />
                )}
            </Column>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: layout.gutter, paddingTop: spacing.sm },
});
