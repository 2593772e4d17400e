import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DataContext } from '../../database/dataContext';
import { saveDraftAnswers } from './draftRepository';
import type { Answer, Answers, FormResponse } from './formResponse';

interface AnswerState {
    answersByResponseId: Record<string, Answers>;
    /** The drafts whose most recent write failed. */
    unsavedResponseIds: string[];
    setAnswer: (responseId: string, questionId: string, answer: Answer) => Promise<void>;
    retryFailedSaves: () => Promise<void>;
}

/** Holds the answers of `drafts` and writes every change. The database mutex keeps write order. */
export function createAnswerStore(
    context: DataContext,
    drafts: readonly FormResponse[],
): StoreApi<AnswerState> {
    return createStore<AnswerState>((set, get) => {
        function setSaveResult(responseId: string, isSaved: boolean): void {
            const { unsavedResponseIds } = get();
            const otherIds = unsavedResponseIds.filter((id) => id !== responseId);
            set({ unsavedResponseIds: isSaved ? otherIds : [...otherIds, responseId] });
        }

        async function saveAnswers(responseId: string): Promise<void> {
            try {
                await saveDraftAnswers(
                    context,
                    responseId,
                    get().answersByResponseId[responseId] ?? {},
                );
                setSaveResult(responseId, true);
            } catch (error) {
                context.services.crashReporter.capture(error);
                setSaveResult(responseId, false);
            }
        }

        return {
            answersByResponseId: Object.fromEntries(drafts.map(({ id, answers }) => [id, answers])),
            unsavedResponseIds: [],
            setAnswer(responseId, questionId, answer) {
                const { answersByResponseId } = get();
                const answers = { ...answersByResponseId[responseId], [questionId]: answer };
                set({ answersByResponseId: { ...answersByResponseId, [responseId]: answers } });
                return saveAnswers(responseId);
            },
            async retryFailedSaves() {
                await Promise.all(get().unsavedResponseIds.map(saveAnswers));
            },
        };
    });
}
