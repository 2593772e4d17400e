import type { PropsWithChildren, ReactNode } from 'react';

import { OverlayProvider } from '../../src/components/ui/OverlayProvider';
import { QueryView } from '../../src/components/ui/QueryView';
import { useLock } from '../../src/features/app-lock/useLock';
import { findPractice } from '../../src/features/practice/practiceRepository';
import { PracticeContext } from '../../src/features/practice/usePractice';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { FirstRunFlow } from '../first-run/FirstRunFlow';
import { SetPasscodeScreen } from '../lock/SetPasscodeScreen';

/** Renders `children` once a practice and a passcode exist. A restore brings no passcode. */
export function SetupGate({ children }: PropsWithChildren): ReactNode {
    const practiceQuery = useDataQuery(['practice'], findPractice);
    const { passcodeRecord } = useLock();
    return (
        <QueryView query={practiceQuery}>
            {(practice) =>
                practice !== null && passcodeRecord !== null ? (
                    <PracticeContext value={practice}>{children}</PracticeContext>
                ) : (
                    <OverlayProvider>
                        {practice === null ? <FirstRunFlow /> : <SetPasscodeScreen />}
                    </OverlayProvider>
                )
            }
        </QueryView>
    );
}
