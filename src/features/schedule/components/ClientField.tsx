import { useState, type ReactNode } from 'react';

import type { FieldFrameProps } from '../../../components/ui/FieldFrame';
import { PickerField } from '../../../components/ui/PickerField';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { formatClientName } from '../../clients/client';
import { findClient } from '../../clients/clientRepository';
import { ClientPickerSheet } from '../../clients/components/ClientPickerSheet';

interface ClientFieldProps extends FieldFrameProps {
    /** Empty until a client is selected. */
    clientId: string;
    onChange: (clientId: string) => void;
}

export function ClientField({ clientId, onChange, ...frameProps }: ClientFieldProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const { data: client } = useDataQuery(['appointmentClient', clientId], (context) =>
        findClient(context, clientId),
    );
    return (
        <>
            <PickerField
                {...frameProps}
                icon="person-outline"
                valueText={client ? formatClientName(client) : undefined}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ClientPickerSheet
                    title={frameProps.label}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
