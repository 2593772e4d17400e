import type { AppArea } from '../navigation/appArea';
import { Stack } from '../navigation/stack';
import { OutgoingFileCleaner } from './OutgoingFileCleaner';
import { PrintPreviewScreen } from './PrintPreviewScreen';
import { PrintRecordButton } from './PrintRecordButton';
import { PrintScreen } from './PrintScreen';

export const printArea: AppArea = {
    stackScreens: (
        <>
            <Stack.Screen name="Print" component={PrintScreen} />
            <Stack.Screen
                name="PrintPreview"
                component={PrintPreviewScreen}
                // The full-screen back gesture of iOS would compete with panning a zoomed page.
                options={{ fullScreenGestureEnabled: false }}
            />
        </>
    ),
    clientActions: [PrintRecordButton],
    backgroundTasks: [OutgoingFileCleaner],
};
