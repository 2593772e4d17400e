import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../designs/tokens';
import { Button } from '../../../src/components/ui/Button';
import { Row } from '../../../src/components/ui/Flex';
import type { NoteRecord } from '../../../src/features/notes/note';
import { VisitInvoiceButton } from '../../billing/VisitInvoiceButton';
import { useStackNavigation } from '../../navigation/stack';
import { NextVisitButton } from '../../schedule/NextVisitButton';

const BUTTON_PROPS = { variant: 'subtle', isCompact: true, grows: true } as const;

interface VisitActionsProps {
    note: NoteRecord;
    offersRebook: boolean;
}

export function VisitActions({ note, offersRebook }: VisitActionsProps): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'nextSteps' });
    const navigation = useStackNavigation();
    const { id: noteId, clientId, appointmentId } = note;
    return (
        <Row wraps style={styles.row}>
            {offersRebook && (
                <NextVisitButton
                    {...BUTTON_PROPS}
                    variant="accent"
                    clientId={clientId}
                    appointmentId={appointmentId}
                    visitDate={note.content.visitDate}
                    style={styles.fullWidth}
                />
            )}
            <VisitInvoiceButton {...BUTTON_PROPS} note={note} />
            <Button
                {...BUTTON_PROPS}
                icon="print-outline"
                label={t('print')}
                onPress={() => navigation.navigate('Print', { clientId, noteId })}
            />
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { columnGap: spacing.sm, marginVertical: -spacing.xs },
    fullWidth: { width: '100%' },
});
