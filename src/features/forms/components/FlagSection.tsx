import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpText } from '../../../components/ui/HelpText';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { FormFlag, FormResponse } from '../formResponse';
import type { Question } from '../formTemplate';
import { FlagCard } from './FlagCard';

function sortUnreviewedFirst(questions: Question[], flags: FormFlag[]): Question[] {
    const reviewedIds = flags
        .filter((flag) => flag.reviewedAt !== null)
        .map((flag) => flag.questionId);
    return [
        ...questions.filter(({ id }) => !reviewedIds.includes(id)),
        ...questions.filter(({ id }) => reviewedIds.includes(id)),
    ];
}

interface FlagSectionProps {
    response: FormResponse;
    clientAlert: string | null;
}

export function FlagSection({
    response: { flags, questions, answers },
    clientAlert,
}: FlagSectionProps): ReactNode {
    const { t } = useTranslation('forms');
    const [commentsByFlagId, setCommentsByFlagId] = useState<Record<string, string>>({});
    // Sorted once, so that a card does not move when it is marked as reviewed.
    const [sortedQuestions] = useState(() => sortUnreviewedFirst(questions, flags));
    useDiscardGuard(
        flags.some(({ id, reviewedAt }) => reviewedAt === null && commentsByFlagId[id]?.trim()),
    );

    return (
        <>
            <SectionLabel text={t('flags.title')} />
            {sortedQuestions.map((question) => {
                const flag = flags.find(({ questionId }) => questionId === question.id);
                return (
                    flag && (
                        <FlagCard
                            key={flag.id}
                            flag={flag}
                            question={question}
                            answers={answers}
                            clientAlert={clientAlert}
                            comment={commentsByFlagId[flag.id] ?? ''}
                            onCommentChange={(comment) =>
                                setCommentsByFlagId({ ...commentsByFlagId, [flag.id]: comment })
                            }
                        />
                    )
                );
            })}
            <HelpText text={t('flags.disclaimer')} />
        </>
    );
}
