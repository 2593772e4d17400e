import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Screen } from '../../src/components/ui/Screen';
import type { Client, ClientDetails } from '../../src/features/clients/client';
import {
    createClientFormSchema,
    toClientFormValues,
} from '../../src/features/clients/clientFormSchema';
import { createClient, updateClient } from '../../src/features/clients/clientRepository';
import { ClientFields, type ClientForm } from '../../src/features/clients/components/ClientFields';
import { DuplicateBanner } from '../../src/features/clients/components/DuplicateBanner';
import { useClient } from '../../src/features/clients/useClients';
import { useToday } from '../../src/hooks/useCurrentTime';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { parseNumericDate } from '../../src/utils/numericDate';
import { QueryScreen } from '../navigation/QueryScreen';
import type { StackScreenProps } from '../navigation/routes';
import { useStackNavigation } from '../navigation/stack';
import { StackHeader } from '../navigation/StackHeader';

function DuplicateWarning({ form, client }: { form: ClientForm; client?: Client }): ReactNode {
    const navigation = useStackNavigation();
    const { numericDateFormat } = useDateFormatter();
    const [firstName, lastName, dobText] = useWatch({
        control: form.control,
        name: ['firstName', 'lastName', 'dob'],
    });
    return (
        <DuplicateBanner
            details={{ firstName, lastName, dob: parseNumericDate(dobText, numericDateFormat) }}
            ownClientId={client?.id}
            onOpen={(clientId) => navigation.push('ClientFile', { clientId })}
        />
    );
}

interface ClientEditorProps {
    client?: Client;
    onSaved: (client: Client) => void;
}

function ClientEditor({ client, onSaved }: ClientEditorProps): ReactNode {
    const { t } = useTranslation('clients', { keyPrefix: 'form' });
    const { numericDateFormat } = useDateFormatter();
    const today = useToday();
    const form = useForm({
        resolver: zodResolver(createClientFormSchema(numericDateFormat, today)),
        defaultValues: toClientFormValues(client ?? {}, numericDateFormat),
    });
    const { disableGuard } = useDiscardGuard(form.formState.isDirty);

    const saveMutation = useDataMutation(
        (context, details: ClientDetails) =>
            client ? updateClient(context, client.id, details) : createClient(context, details),
        {
            errorMessage: t('saveFailed'),
            onSuccess(savedClient) {
                disableGuard();
                onSaved(savedClient);
            },
        },
    );
    const submitForm = form.handleSubmit(saveMutation.mutate);

    return (
        <Screen
            width="form"
            header={<StackHeader title={t(client ? 'editTitle' : 'createTitle')} />}
            footer={
                <Button
                    label={t('save')}
                    isLoading={saveMutation.isPending}
                    onPress={() => void submitForm()}
                />
            }
        >
            <ClientFields
                form={form}
                duplicateWarning={<DuplicateWarning form={form} client={client} />}
            />
        </Screen>
    );
}

export function NewClientScreen({ navigation }: StackScreenProps<'NewClient'>): ReactNode {
    return (
        <ClientEditor onSaved={({ id }) => navigation.replace('ClientFile', { clientId: id })} />
    );
}

export function EditClientScreen({ navigation, route }: StackScreenProps<'EditClient'>): ReactNode {
    return (
        <QueryScreen query={useClient(route.params.clientId)}>
            {(client) => <ClientEditor client={client} onSaved={() => navigation.goBack()} />}
        </QueryScreen>
    );
}
