import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpText } from '../../../components/ui/HelpText';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { FormResponse } from '../formResponse';
import { FlagCard } from './FlagCard';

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
    useDiscardGuard(
        flags.some(({ id, reviewedAt }) => reviewedAt === null && commentsByFlagId[id]?.trim()),
    );

    return (
        <>
            <SectionLabel text={t('flags.title')} />
            {questions.map((question) => {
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
