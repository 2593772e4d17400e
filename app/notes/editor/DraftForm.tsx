import { useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Row } from '../../../src/components/ui/Flex';
import { Screen } from '../../../src/components/ui/Screen';
import {
    CopyLastNoteButton,
    CopySourceNotice,
} from '../../../src/features/notes/editor/components/CopyControls';
import { PainCard } from '../../../src/features/notes/editor/components/PainCard';
import type { SectionHandle } from '../../../src/features/notes/editor/components/SectionCard';
import { VisitDetails } from '../../../src/features/notes/editor/components/VisitDetails';
import { useEditorState } from '../../../src/features/notes/editor/NoteEditorContext';
import { useSignDraft } from '../../../src/features/notes/editor/useSignDraft';
import type { LoadedDraft } from '../../../src/features/notes/loadNote';
import { QuickPhraseBar } from '../../../src/features/phrases/components/QuickPhraseBar';
import { ClientAlerts } from '../../clients/ClientAlerts';
import { SaveDraftButton, SignButton } from './DraftButtons';
import { DraftHeader } from './DraftHeader';
import { DraftMenu } from './DraftMenu';
import { DraftSections } from './DraftSections';

/** From this window width, at the default text size, the header has room for both buttons. */
const WIDE_WINDOW_WIDTH = 1100;

interface DraftFormProps {
    loadedDraft: LoadedDraft;
    chartSummary: ReactNode;
}

export function DraftForm({ loadedDraft, chartSummary }: DraftFormProps): ReactNode {
    const { client, mostRecentNote } = loadedDraft;
    const { width, fontScale } = useWindowDimensions();
    const focusedSectionRef = useRef<SectionHandle>(null);
    const hasFocusedSection = useEditorState((state) => state.focusedSectionKey !== null);
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const copySource = useEditorState(
        ({ draft }) =>
            [loadedDraft.copySource, mostRecentNote].find(
                (note) => note?.id === draft.copiedFromNoteId,
            ) ?? null,
    );
    const signDraft = useSignDraft(copySource);

    const isWide = width >= WIDE_WINDOW_WIDTH * fontScale;
    const isTyping = hasFocusedSection && isKeyboardVisible;
    const isSignInHeader = isWide || isTyping;

    const headerActions = (
        <>
            {isWide && <SaveDraftButton />}
            {isSignInHeader && <SignButton isCompact={!isWide} onPress={signDraft} />}
            {(isWide || !isTyping) && <DraftMenu mostRecentNote={mostRecentNote} />}
        </>
    );
    const phraseBar = hasFocusedSection && (
        <QuickPhraseBar
            onSelect={(phrase) => focusedSectionRef.current?.insertAtCursor(phrase)}
            isLastInFooter={isSignInHeader}
            onDismiss={() => Keyboard.dismiss()}
        />
    );
    const footerButtons = !isSignInHeader && (
        <Row gap="md" wraps>
            <SaveDraftButton />
            <SignButton grows onPress={signDraft} />
        </Row>
    );

    return (
        <Screen
            header={<DraftHeader client={client} actions={headerActions} />}
            footer={
                (phraseBar || footerButtons) && (
                    <>
                        {phraseBar}
                        {footerButtons}
                    </>
                )
            }
        >
            <ClientAlerts clientId={client.id} alert={client.alert} />
            <VisitDetails />
            {mostRecentNote && copySource === null && (
                <CopyLastNoteButton source={mostRecentNote} />
            )}
            <PainCard lastVisit={mostRecentNote?.content} />
            {copySource && <CopySourceNotice source={copySource} />}
            <DraftSections
                copySource={copySource}
                focusedSectionRef={focusedSectionRef}
                chartSummary={chartSummary}
            />
        </Screen>
    );
}
