import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../src/components/ui/Button';
import { RetryBanner } from '../../src/components/ui/RetryBanner';
import { StepHeader } from '../../src/components/ui/StepHeader';
import type { Client } from '../../src/features/clients/client';
import { createAnswerStore } from '../../src/features/forms/answerStore';
import { QuestionStep } from '../../src/features/forms/components/QuestionStep';
import type { Answer, FormResponse } from '../../src/features/forms/formResponse';
import {
    getDefaultSignatureValues,
    signatureFormSchema,
} from '../../src/features/forms/signatureFormSchema';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataContext } from '../../src/hooks/useDataContext';
import { useDiscardConfirmation, useUnsavedInput } from '../../src/hooks/useUnsavedInput';
import { ExitButton } from './ExitButton';
import type { KioskOutcome } from './HandBackScreen';
import { SignatureStep } from './SignatureStep';

interface KioskStepsProps {
    client: Client;
    drafts: FormResponse[];
    onFinished: (outcome: KioskOutcome) => void;
    onExitRequest: () => void;
}

/** One step per draft, then the signature. A consent that the client skips stays a draft. */
export function KioskSteps({
    client,
    drafts,
    onFinished,
    onExitRequest,
}: KioskStepsProps): ReactNode {
    const { t } = useTranslation('kiosk');
    const context = useDataContext();
    const [stepIndex, setStepIndex] = useState(0);
    const [completedDrafts, setCompletedDrafts] = useState<FormResponse[]>([]);
    const [answerStore] = useState(() => createAnswerStore(context, drafts));
    const answersByResponseId = useStore(answerStore, (state) => state.answersByResponseId);
    const hasSaveFailed = useStore(answerStore, (state) => state.unsavedResponseIds.length > 0);
    useUnsavedInput(hasSaveFailed);
    const runAfterConfirmation = useDiscardConfirmation(hasSaveFailed);
    // Owned here, so that going back a step keeps the signer's input.
    const signatureForm = useForm({
        resolver: zodResolver(signatureFormSchema),
        defaultValues: getDefaultSignatureValues(client, useToday()),
    });

    const draft = drafts[stepIndex];
    const changeAnswer = useCallback(
        (questionId: string, answer: Answer) =>
            draft && void answerStore.getState().setAnswer(draft.id, questionId, answer),
        [answerStore, draft],
    );
    const showPreviousStep = (): void => setStepIndex(stepIndex - 1);

    function showNextStep(nextCompletedDrafts: FormResponse[]): void {
        if (stepIndex === drafts.length - 1 && nextCompletedDrafts.length === 0) {
            runAfterConfirmation(() => onFinished('unsigned'));
        } else {
            setCompletedDrafts(nextCompletedDrafts);
            setStepIndex(stepIndex + 1);
        }
    }

    const header = (
        <>
            <StepHeader
                stepNumber={stepIndex + 1}
                stepCount={drafts.length + 1}
                actions={<ExitButton onPress={onExitRequest} />}
            />
            {hasSaveFailed && (
                <RetryBanner
                    message={t('saveFailed')}
                    onRetry={() => void answerStore.getState().retryFailedSaves()}
                />
            )}
        </>
    );

    if (draft === undefined) {
        return (
            <SignatureStep
                header={header}
                form={signatureForm}
                client={client}
                drafts={completedDrafts}
                onPrevious={showPreviousStep}
                onSigned={() => onFinished('signed')}
            />
        );
    }

    const answers = answersByResponseId[draft.id] ?? {};
    const otherDrafts = completedDrafts.filter(({ id }) => id !== draft.id);
    return (
        <QuestionStep
            key={draft.id}
            header={header}
            content={draft}
            answers={answers}
            onAnswerChange={changeAnswer}
            onPrevious={stepIndex > 0 ? showPreviousStep : undefined}
            onContinue={() => showNextStep([...otherDrafts, { ...draft, answers }])}
        >
            {draft.kind === 'consent' && (
                <Button
                    variant="link"
                    label={t('questions.skipConsent')}
                    onPress={() => showNextStep(otherDrafts)}
                />
            )}
        </QuestionStep>
    );
}
