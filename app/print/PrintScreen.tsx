import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { Illustration } from '../../src/components/ui/Illustration';
import { ProgressCard } from '../../src/components/ui/ProgressCard';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { formatClientName } from '../../src/features/clients/client';
import { getClient } from '../../src/features/clients/clientRepository';
import { PrintOptionFields } from '../../src/features/pdf-export/components/PrintOptionFields';
import {
    ENCRYPTION_START_FRACTION,
    prepareDocument,
} from '../../src/features/pdf-export/preparedDocument';
import {
    buildDocumentRequest,
    findPrintSource,
    getDefaultOptions,
    printOptionsSchema,
    type PrintOptions,
    type PrintSource,
} from '../../src/features/pdf-export/printOptions';
import { countRecordContents, isRecordEmpty } from '../../src/features/pdf-export/recordContents';
import { useCancellableTask } from '../../src/hooks/useCancellableTask';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataContext } from '../../src/hooks/useDataContext';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { getErrorMessage } from '../../src/utils/errorMessage';
import type { ClientProps } from '../navigation/appArea';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

function PrintForm({ client, source }: ClientProps & { source: PrintSource | null }): ReactNode {
    const { t } = useTranslation('print');
    const navigation = useStackNavigation();
    const dataContext = useDataContext();
    const today = useToday();
    const { state, startTask, cancelTask } = useCancellableTask();
    const form = useForm<PrintOptions>({
        resolver: zodResolver(printOptionsSchema),
        defaultValues: getDefaultOptions(source, today),
    });
    const [scope, selectedRange, includedSections, isProtected] = useWatch({
        control: form.control,
        name: ['scope', 'range', 'includedSections', 'isProtected'],
    });

    const range = scope === 'dateRange' ? selectedRange : undefined;
    const countsQuery = useDataQuery(
        ['recordContentCounts', client.id, range],
        (context) => countRecordContents(context, client.id, range),
        { keepsPreviousData: true },
    );
    const isRangeEmpty =
        range !== undefined &&
        countsQuery.data !== undefined &&
        isRecordEmpty(countsQuery.data, includedSections);

    const createPdf = form.handleSubmit((options) =>
        startTask(async (reportProgress) => {
            const request = buildDocumentRequest(client.id, source, options);
            const password = options.isProtected ? options.password : null;
            const document = await dataContext.services.wakeLock.runWithWakeLock(() =>
                prepareDocument(dataContext, { request, password }, reportProgress),
            );
            navigation.navigate('PrintPreview', { document });
        }),
    );

    const header = <StackHeader title={t('title')} subtitle={formatClientName(client)} />;
    if (state.status === 'running') {
        const isEncrypting = isProtected && state.fraction >= ENCRYPTION_START_FRACTION;
        return (
            <Screen width="form" header={header}>
                <Column flex={1} justify="center" gap="xl">
                    <Column align="center">
                        <Illustration icon={isEncrypting ? 'key-outline' : 'documents-outline'} />
                    </Column>
                    <ProgressCard
                        title={t(isEncrypting ? 'progress.encryptingTitle' : 'progress.title')}
                        message={t('progress.message')}
                        fraction={state.fraction}
                        onCancel={cancelTask}
                    />
                </Column>
            </Screen>
        );
    }
    return (
        <Screen
            width="form"
            header={header}
            footer={
                <Button
                    label={t('createPdf')}
                    isDisabled={isRangeEmpty}
                    onPress={() => void createPdf()}
                />
            }
        >
            {state.status === 'failed' && (
                <Banner tone="danger" message={getErrorMessage(state.error, t('failed'))} />
            )}
            <QueryView query={countsQuery}>
                {(counts) => <PrintOptionFields form={form} source={source} counts={counts} />}
            </QueryView>
        </Screen>
    );
}

export function PrintScreen({ route: { params } }: StackScreenProps<'Print'>): ReactNode {
    const query = useDataQuery(['printSource', params], async (context) => ({
        client: await getClient(context, params.clientId),
        source: await findPrintSource(context, params),
    }));
    return <QueryScreen query={query}>{(data) => <PrintForm {...data} />}</QueryScreen>;
}
