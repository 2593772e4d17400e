import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/ui/Banner';
import { Screen } from '../../src/components/ui/Screen';
import { formatClientName } from '../../src/features/clients/client';
import { getClient } from '../../src/features/clients/clientRepository';
import { listFlaggedQuestions } from '../../src/features/forms/answers';
import { AnswerSection } from '../../src/features/forms/components/AnswerSection';
import { ContactDifferenceCard } from '../../src/features/forms/components/ContactDifferenceCard';
import { FlagSection } from '../../src/features/forms/components/FlagSection';
import { FormSignatureCard } from '../../src/features/forms/components/FormSignatureCard';
import { WithdrawalButton } from '../../src/features/forms/components/WithdrawalButton';
import {
    isSignedResponse,
    type ConsentWithdrawal,
    type FormResponse,
} from '../../src/features/forms/formResponse';
import { listResponsesById } from '../../src/features/forms/responseRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import type { ClientProps } from '../navigation/appArea';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { StackHeader } from '../navigation/StackHeader';
import { DraftResponseActions } from './DraftResponseActions';

function WithdrawalBanner({ withdrawal }: { withdrawal: ConsentWithdrawal }): ReactNode {
    const { t } = useTranslation('forms');
    const formatter = useDateFormatter();
    const summary = t('withdrawal.summary', {
        date: formatter.formatDate(withdrawal.withdrawalDate),
        time: formatter.formatDateTime(withdrawal.createdAt),
    });
    return (
        <Banner
            tone="danger"
            icon="close-circle-outline"
            message={[summary, withdrawal.comment].filter(Boolean).join('\n')}
        />
    );
}

function ResponseView({ client, response }: ClientProps & { response: FormResponse }): ReactNode {
    const { t } = useTranslation('forms');
    const { title, kind, questions, answers, flags, withdrawal } = response;
    const date = useDateFormatter().formatDate(response.signature?.signedAt ?? response.createdAt);
    const flaggedQuestions = listFlaggedQuestions(questions, answers);

    const header = <StackHeader title={title} subtitle={`${formatClientName(client)} · ${date}`} />;
    const unflaggedAnswers = (
        <AnswerSection
            title={t(flaggedQuestions.length > 0 ? 'response.otherAnswers' : 'response.answers')}
            questions={questions.filter((question) => !flaggedQuestions.includes(question))}
            answers={answers}
        />
    );

    if (!isSignedResponse(response)) {
        return (
            <Screen
                width="form"
                header={header}
                footer={<DraftResponseActions response={response} />}
            >
                <Banner icon="time-outline" message={t('draft.banner')} />
                <AnswerSection
                    title={t('flags.title')}
                    questions={flaggedQuestions}
                    answers={answers}
                />
                {unflaggedAnswers}
            </Screen>
        );
    }
    return (
        <Screen width="form" header={header}>
            {withdrawal && <WithdrawalBanner withdrawal={withdrawal} />}
            {flags.length > 0 && <FlagSection response={response} clientAlert={client.alert} />}
            <ContactDifferenceCard response={response} client={client} />
            {unflaggedAnswers}
            <FormSignatureCard signature={response.signature} />
            {kind === 'consent' && withdrawal === null && <WithdrawalButton response={response} />}
        </Screen>
    );
}

export function FormResponseScreen({ route }: StackScreenProps<'FormResponse'>): ReactNode {
    const { responseId } = route.params;
    // The result is null while the screen of a discarded draft closes.
    const query = useDataQuery(['formResponse', responseId], async (context) => {
        const [response] = await listResponsesById(context, [responseId]);
        return response ? { response, client: await getClient(context, response.clientId) } : null;
    });
    return <QueryScreen query={query}>{(data) => data && <ResponseView {...data} />}</QueryScreen>;
}
