import { BODY_VIEWS } from '../../database/tables/chart';
import { i18n } from '../../i18n/i18n';
import { capitalizeText } from '../../utils/text';
import type { ChartMark } from './chartMark';
import type { ChartSnapshot } from './chartSnapshot';
import { toMidSentenceCase } from './letterCase';
import { summarizeRegions } from './regions/regionNames';

interface ComposeInput {
    chart: ChartSnapshot;
    areas: readonly string[];
    techniques: readonly string[];
}

/** One sentence a line. A field is empty if there is nothing to write. */
interface ComposedText {
    findings: string;
    techniques: string;
}

interface MarkGroup {
    heading: string;
    marks: ChartMark[];
}

function formatSentence(heading: string, items: readonly string[]): string {
    const text = items.length === 0 ? heading : `${heading}: ${items.join(', ')}`;
    return /[.!?]$/.test(text) ? text : `${text}.`;
}

function composeChipSentence(heading: string, labels: readonly string[]): string {
    const items = [...new Set(labels.map(toMidSentenceCase))];
    return items.length === 0 ? '' : formatSentence(heading, items);
}

/** Groups symbols by name in legend order, then labels by text. Strokes have no wording. */
function groupMarks({ marks, legend }: ChartSnapshot): MarkGroup[] {
    const groups = new Map<string, MarkGroup>();

    function addMark(text: string, mark: ChartMark): void {
        const heading = capitalizeText(text.replace(/[.:,;]+$/, '') || text);
        const group = groups.get(heading.toLowerCase()) ?? { heading, marks: [] };
        group.marks.push(mark);
        groups.set(heading.toLowerCase(), group);
    }

    for (const { symbolIndex, name } of legend) {
        marks
            .filter((mark) => mark.kind === 'symbol' && mark.symbolIndex === symbolIndex)
            .forEach((mark) => addMark(name, mark));
    }
    marks.filter((mark) => mark.kind === 'label').forEach((mark) => addMark(mark.text, mark));
    return [...groups.values()];
}

/** Names the regions, then the views and images that hold marks without a region. */
function listLocations(marks: readonly ChartMark[], { images }: ChartSnapshot): string[] {
    const unnamedMarks = marks.filter((mark) => mark.region === null);
    const siteCounts = [
        ...BODY_VIEWS.map((view) => ({
            surface: i18n.t(`chart:compose.views.${view}`),
            count: unnamedMarks.filter((mark) => mark.view === view).length,
        })),
        ...images.map(({ id, name }) => ({
            surface: i18n.t('chart:compose.image', { name }),
            count: unnamedMarks.filter((mark) => mark.customImageId === id).length,
        })),
    ];
    return [
        ...summarizeRegions(marks.flatMap((mark) => mark.region ?? [])),
        ...siteCounts
            .filter(({ count }) => count > 0)
            .map((siteCount) => i18n.t('chart:compose.sites', siteCount)),
    ];
}

/** One sentence for each symbol and each label text. */
export function describeMarks(chart: ChartSnapshot): string[] {
    return groupMarks(chart).map(({ heading, marks }) =>
        formatSentence(heading, listLocations(marks, chart)),
    );
}

export function composeFindings({ chart, areas, techniques }: ComposeInput): ComposedText {
    const sentences = [
        composeChipSentence(i18n.t('chart:compose.areas'), areas),
        ...describeMarks(chart),
    ];
    return {
        findings: sentences.filter((sentence) => sentence !== '').join('\n'),
        techniques: composeChipSentence(i18n.t('chart:compose.techniques'), techniques),
    };
}
