import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../src/components/ui/Banner';
import { Button } from '../../../src/components/ui/Button';
import { Row } from '../../../src/components/ui/Flex';
import { Screen } from '../../../src/components/ui/Screen';
import { Sheet } from '../../../src/components/ui/Sheet';
import { AddendumForm } from '../../../src/features/notes/components/AddendumForm';
import { AddendumList } from '../../../src/features/notes/components/AddendumList';
import { SignatureCard } from '../../../src/features/notes/components/SignatureCard';
import type { LoadedSignedNote } from '../../../src/features/notes/loadNote';
import type { Addendum } from '../../../src/features/notes/note';
import { useStackNavigation } from '../../navigation/stack';
import { NoteBody } from './NoteBody';
import { SignedNoteHeader } from './SignedNoteHeader';
import { VisitActions } from './VisitActions';

interface SignedNoteViewProps {
    note: LoadedSignedNote;
    isNewlySigned: boolean;
}

export function SignedNoteView({ note, isNewlySigned }: SignedNoteViewProps): ReactNode {
    const { t } = useTranslation(['notes', 'common']);
    const navigation = useStackNavigation();
    const [addendumKind, setAddendumKind] = useState<Addendum['kind'] | null>(null);

    return (
        <Screen
            header={
                <SignedNoteHeader
                    note={note}
                    onMarkInError={() => setAddendumKind('enteredInError')}
                />
            }
            footer={
                <Row gap="md" wraps>
                    <Button
                        grows={!isNewlySigned}
                        variant={isNewlySigned ? 'raised' : 'primary'}
                        icon={isNewlySigned ? undefined : 'add'}
                        label={t('addendum.addition.action')}
                        onPress={() => setAddendumKind('addition')}
                    />
                    {isNewlySigned && (
                        <Button
                            grows
                            label={t('common:done')}
                            onPress={() => navigation.goBack()}
                        />
                    )}
                </Row>
            }
        >
            <NoteBody content={note.content}>
                {note.isEnteredInError && (
                    <Banner tone="danger" message={t('addendum.enteredInError.banner')} />
                )}
                <SignatureCard signature={note.signature}>
                    {!note.isEnteredInError && (
                        <VisitActions note={note} offersRebook={isNewlySigned} />
                    )}
                </SignatureCard>
                <AddendumList addenda={note.addenda} />
            </NoteBody>
            {addendumKind && (
                <Sheet
                    title={t(`addendum.${addendumKind}.action`)}
                    onClose={() => setAddendumKind(null)}
                >
                    <AddendumForm
                        noteId={note.id}
                        kind={addendumKind}
                        onSaved={() => setAddendumKind(null)}
                    />
                </Sheet>
            )}
        </Screen>
    );
}
