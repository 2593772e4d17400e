import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataQuery } from '../../../../hooks/useDataQuery';
import type { ChartMark } from '../../../chart/chartMark';
import { listPreviousChartMarks } from '../../../chart/chartMarkRepository';
import { ChartSummaryCard } from '../../../chart/components/ChartSummaryCard';
import { ChartEditor } from '../../../chart/editor/components/ChartEditor';
import { useChartSnapshot } from '../../../chart/useChartSnapshot';
import { formatClientName, type Client } from '../../../clients/client';
import { useVisitDateFormatter } from '../../useVisitDateFormatter';
import { useDraftField, useEditorState, useNoteEditor } from '../NoteEditorContext';

const NO_MARKS: ChartMark[] = [];

interface DraftChartEditorProps {
    client: Client;
    /** With it the chart is a whole screen; without it, a pane. */
    onBack?: () => void;
}

function usePreviousMarks(): ChartMark[] {
    const visit = { clientId: useDraftField('clientId'), visitDate: useDraftField('visitDate') };
    const { data = NO_MARKS } = useDataQuery(['previousChartMarks', visit], (context) =>
        listPreviousChartMarks(context, visit),
    );
    return data;
}

export function DraftChartEditor({ client, onBack }: DraftChartEditorProps): ReactNode {
    const { t } = useTranslation('notes');
    const editor = useNoteEditor();
    const formatVisitDate = useVisitDateFormatter();
    const visitDate = useDraftField('visitDate');
    const marks = useEditorState((state) => state.marks);
    const hasSaveFailed = useEditorState((state) => state.saveStatus === 'failed');
    const previousMarks = usePreviousMarks();
    const detail = hasSaveFailed ? t('saving.failed') : formatVisitDate(visitDate);
    return (
        <ChartEditor
            clientId={client.id}
            marks={marks}
            previousMarks={previousMarks}
            onChange={editor.setMarks}
            onBeforePickImage={editor.flushChanges}
            header={onBack && { subtitle: `${formatClientName(client)} · ${detail}`, onBack }}
        />
    );
}

export function DraftChartSummary({ onPress }: { onPress: () => void }): ReactNode {
    const marks = useEditorState((state) => state.marks);
    const chart = useChartSnapshot(useDraftField('clientId'), marks);
    return chart && <ChartSummaryCard chart={chart} onPress={onPress} />;
}
