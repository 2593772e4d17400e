import { useMemo, useState } from 'react';

import { markColors } from '../../../../designs/markColors';
import type { BodyView } from '../../../database/tables/chart';
import { useServices } from '../../../services/ServicesContext';
import type { Point } from '../../../utils/geometry';
import type { Practice } from '../../practice/practice';
import { usePractice } from '../../practice/usePractice';
import type { Region } from '../artwork';
import {
    filterSurfaceMarks,
    type ChartMark,
    type MarkContent,
    type SurfaceKey,
} from '../chartMark';
import { applySymbolColors } from '../chartSnapshot';
import { getBodySurface, getImageSurface, type ChartSurface } from '../chartSurface';
import type { ChartResources } from '../useChartResources';
import {
    changeMarkRegion,
    findChangedMark,
    isOnSurface,
    locatePoint,
    locateRegion,
    locateStroke,
    type MarkLocation,
} from './markEditing';
import { useMarkHistory, type MarkHistory } from './useMarkHistory';
import { useToolSettings, type ToolSettingsState } from './useToolSettings';

function getDefaultSurfaceKey({ profession }: Practice): SurfaceKey {
    return { view: profession === 'chiro' ? 'spine' : 'back', customImageId: null };
}

export interface ControlledMarks {
    marks: ChartMark[];
    /** Displayed faintly. They never reach `onChange`. */
    previousMarks: readonly ChartMark[];
    onChange: (marks: ChartMark[]) => void;
}

/** Points and offsets are normalised. */
export interface ChartEditorState extends ToolSettingsState, ChartResources {
    marks: ChartMark[];
    history: MarkHistory;
    /** Null while the list of custom images is displayed. */
    surface: ChartSurface | null;
    surfaceMarks: ChartMark[];
    previousSurfaceMarks: ChartMark[];
    selectedMark: ChartMark | undefined;
    /** Where a label is added once its text has been entered. */
    pendingLabelLocation: MarkLocation | null;
    /** Changes when the canvas must return to its initial viewport. */
    viewportKey: string;
    selectSurface: (surfaceKey: SurfaceKey) => void;
    handleTap: (point: Point, tappedMarkId: string | null) => void;
    addMarkInRegion: (view: BodyView, region: Region) => void;
    addStroke: (points: Point[]) => void;
    /** Null adds no label. */
    resolvePendingLabel: (text: string | null) => void;
    moveMark: (markId: string, offset: Point) => void;
    changeRegion: (markId: string, view: BodyView, region: Region) => void;
    removeMarks: (markIds: string[]) => void;
}

export function useChartEditor(
    { marks, previousMarks, onChange }: ControlledMarks,
    resources: ChartResources,
): ChartEditorState {
    const { symbols, images } = resources;
    const { cryptography, haptics } = useServices();
    const defaultSurfaceKey = getDefaultSurfaceKey(usePractice());
    const settings = useToolSettings();
    const [selectedSurfaceKey, selectSurface] = useState<SurfaceKey | null>(null);
    const [selectedMarkId, setSelectedMarkId] = useState<string | null>(null);
    const [pendingLabelLocation, setPendingLabelLocation] = useState<MarkLocation | null>(null);
    const [viewportResetCount, setViewportResetCount] = useState(0);
    // Every edit displays the surface that it changes, so that an undo is never invisible.
    const history = useMarkHistory(marks, (nextMarks) => {
        selectSurface((current) => findChangedMark(marks, nextMarks) ?? current);
        onChange(nextMarks);
    });

    const surfaceKey = selectedSurfaceKey ?? marks[0] ?? previousMarks[0] ?? defaultSurfaceKey;
    const { view, customImageId } = surfaceKey;
    const surface = useMemo(() => {
        if (view !== 'custom') {
            return getBodySurface(view);
        }
        const image = images.find(({ id }) => id === customImageId);
        return image ? getImageSurface(image) : null;
    }, [view, customImageId, images]);
    const surfaceMarks = applySymbolColors(filterSurfaceMarks(marks, surfaceKey), symbols);
    const selectedMark = surfaceMarks.find(({ id }) => id === selectedMarkId);

    function addMark(location: MarkLocation, content: MarkContent, color: string): void {
        const mark = { id: cryptography.createUuid(), ...location, ...content, color };
        history.updateMarks((currentMarks) => [...currentMarks, mark]);
        setSelectedMarkId(content.kind === 'stroke' ? null : mark.id);
        if (content.kind !== 'stroke') {
            haptics.playTick();
        }
    }

    function addToolMark(location: MarkLocation): void {
        const { tool, symbolIndex, labelText } = settings;
        if (tool !== 'text') {
            const color = symbols[symbolIndex]?.color ?? markColors.grey;
            addMark(location, { kind: 'symbol', symbolIndex }, color);
        } else if (labelText === null) {
            setPendingLabelLocation(location);
        } else {
            addMark(location, { kind: 'label', text: labelText }, markColors.grey);
        }
    }

    function updateMark(markId: string, update: (mark: ChartMark) => ChartMark): void {
        history.updateMarks((currentMarks) =>
            currentMarks.map((mark) => (mark.id === markId ? update(mark) : mark)),
        );
        setSelectedMarkId(markId);
    }

    return {
        ...settings,
        ...resources,
        marks,
        history,
        surface,
        surfaceMarks,
        previousSurfaceMarks: applySymbolColors(
            filterSurfaceMarks(previousMarks, surfaceKey),
            symbols,
        ),
        selectedMark,
        pendingLabelLocation,
        viewportKey: [surface?.key, previousMarks.length, viewportResetCount].join(),
        selectSurface,
        handleTap(point, tappedMarkId) {
            // A tap on the selected mark adds a different finding at the same location.
            const repeatsSelectedMark =
                settings.tool === 'text'
                    ? selectedMark?.kind === 'label'
                    : selectedMark?.kind === 'symbol' &&
                      selectedMark.symbolIndex === settings.symbolIndex;
            const isSelection =
                tappedMarkId !== null && (tappedMarkId !== selectedMarkId || repeatsSelectedMark);
            if (isSelection || !isOnSurface(point)) {
                setSelectedMarkId(tappedMarkId);
            } else {
                addToolMark(locatePoint(surfaceKey, point));
            }
        },
        addMarkInRegion(regionView, region) {
            addToolMark(locateRegion(regionView, region, marks));
            setViewportResetCount(viewportResetCount + 1);
        },
        addStroke(points) {
            const location = locateStroke(surfaceKey, points);
            if (location) {
                addMark(location, { kind: 'stroke' }, settings.penColor);
            }
        },
        resolvePendingLabel(text) {
            if (pendingLabelLocation && text !== null) {
                addMark(pendingLabelLocation, { kind: 'label', text }, markColors.grey);
            }
            setPendingLabelLocation(null);
        },
        moveMark(markId, offset) {
            haptics.playTick();
            updateMark(markId, (mark) => {
                const { x, y } = mark.points[0];
                return { ...mark, ...locatePoint(mark, { x: x + offset.x, y: y + offset.y }) };
            });
        },
        changeRegion(markId, regionView, region) {
            updateMark(markId, (mark) => changeMarkRegion(mark, regionView, region));
        },
        removeMarks(markIds) {
            if (markIds.length > 0) {
                history.updateMarks((current) => current.filter(({ id }) => !markIds.includes(id)));
            }
        },
    };
}
