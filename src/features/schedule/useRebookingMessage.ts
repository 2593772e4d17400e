import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui/overlayContexts';
import { useDataMutation } from '../../hooks/useDataMutation';
import type { Client } from '../clients/client';
import { usePractice } from '../practice/usePractice';
import { usePreference } from '../preferences/usePreferences';
import { buildRebookingMessage } from './rebookingMessage';

type Recipient = Pick<Client, 'firstName' | 'lastName' | 'phone'>;

export function useRebookingTemplate(): string {
    const { t } = useTranslation('schedule');
    return usePreference('rebookingTemplate') ?? t('message.defaultTemplate');
}

/** The returned function opens the device's message composer with the rebooking text. */
export function useRebookingMessage(): (client: Recipient) => void {
    const { t } = useTranslation('schedule');
    const showToast = useToast();
    const practice = usePractice();
    const template = useRebookingTemplate();
    return useDataMutation(
        ({ services }, client: Recipient) =>
            services.smsComposer.openComposer(
                client.phone === null ? [] : [client.phone],
                buildRebookingMessage(template, client, practice),
            ),
        {
            errorMessage: t('message.unavailable'),
            onSuccess(result) {
                if (result === 'unavailable') {
                    showToast({ message: t('message.unavailable'), tone: 'error' });
                }
            },
        },
    ).mutate;
}
