import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { Illustration } from '../../src/components/ui/Illustration';
import { ProgressCard } from '../../src/components/ui/ProgressCard';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { TaskFailureBanner } from '../../src/components/ui/TaskFailureBanner';
import { formatClientName } from '../../src/features/clients/client';
import { getClient } from '../../src/features/clients/clientRepository';
import { PrintOptionFields } from '../../src/features/pdf-export/components/PrintOptionFields';
import {
    ENCRYPTION_START_FRACTION,
    prepareDocument,
} from '../../src/features/pdf-export/preparedDocument';
import {
    buildDocumentRequest,
    getDefaultPrintOptions,
    printOptionsSchema,
    type PrintOptions,
} from '../../src/features/pdf-export/printOptions';
import { findPrintSource, type PrintSource } from '../../src/features/pdf-export/printSource';
import { countRecordContents, isRecordEmpty } from '../../src/features/pdf-export/recordContents';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataContext } from '../../src/hooks/useDataContext';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useWakeLockTask } from '../../src/hooks/useWakeLockTask';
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
    const { state, startTask, cancelTask } = useWakeLockTask();
    const form = useForm<PrintOptions>({
        resolver: zodResolver(printOptionsSchema),
        defaultValues: getDefaultPrintOptions(source, today),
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
            const document = await prepareDocument(
                dataContext,
                { request, password },
                reportProgress,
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
            <TaskFailureBanner state={state} errorMessage={t('failed')} />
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
