import type { BodyView } from '../../src/database/tables/chart';
import { getArtwork } from '../../src/features/chart/artwork';
import type { ChartMark } from '../../src/features/chart/chartMark';
import { replaceChartMarks } from '../../src/features/chart/chartMarkRepository';
import { listChartSymbols } from '../../src/features/chart/chartSymbolRepository';
import { locateRegion } from '../../src/features/chart/editor/markEditing';
import type { SampleClientKey } from './sampleClients';
import type { SamplePractice } from './samplePractice';

type SampleFinding = [symbolName: string, view: BodyView, regionId: string, visitIndexes: number[]];

const FINDINGS: Partial<Record<SampleClientKey, SampleFinding[]>> = {
    maya: [
        ['Trigger point', 'back', 'left-upper-trapezius', [0, 1, 2, 3, 4]],
        ['Trigger point', 'back', 'right-upper-trapezius', [4]],
        ['Tension', 'back', 'left-rhomboids', [0, 1, 2, 3, 4]],
        ['Adhesion', 'back', 'right-infraspinatus', [2, 3]],
        ['Tender point', 'back', 'left-suboccipitals', [0, 1]],
        ['Spasm', 'back', 'left-quadratus-lumborum', [4]],
        ['Pain', 'face', 'left-temporalis', [1]],
    ],
    tom: [
        ['Spasm', 'back', 'right-lumbar-erector-spinae', [0, 1]],
        ['Tension', 'back', 'right-quadratus-lumborum', [2, 3]],
        ['Trigger point', 'back', 'right-gluteus-medius', [0, 1, 2, 3]],
        ['Tender point', 'spine', 'right-l4', [0, 1]],
        ['Pain', 'spine', 'right-sacroiliac-joint', [0]],
    ],
    jonas: [
        ['Pain', 'front', 'right-lateral-knee', [0, 1]],
        ['Tension', 'front', 'right-iliotibial-band', [0, 1, 2]],
        ['Trigger point', 'front', 'right-tensor-fasciae-latae', [0, 1]],
        ['Tension', 'front', 'right-tensor-fasciae-latae', [2, 3]],
    ],
    elena: [
        ['Adhesion', 'back', 'right-infraspinatus', [0, 1, 2, 3]],
        ['Tender point', 'back', 'right-supraspinatus', [0, 1]],
        ['Shortened', 'front', 'right-pectoralis-minor', [1, 2]],
    ],
    siobhan: [
        ['Pain', 'back', 'left-sacroiliac-joint', [0, 1]],
        ['Tension', 'back', 'left-piriformis', [0, 1]],
    ],
    wei: [
        ['Tension', 'back', 'right-forearm-extensors', [0, 1, 2]],
        ['Tender point', 'back', 'right-lateral-elbow', [0, 1]],
    ],
    harold: [
        ['Tension', 'back', 'left-lumbar-erector-spinae', [0, 1, 2, 3, 4]],
        ['Tension', 'back', 'right-lumbar-erector-spinae', [0, 1, 2, 3, 4]],
    ],
    amara: [
        ['Trigger point', 'face', 'left-masseter', [0, 1]],
        ['Trigger point', 'face', 'right-masseter', [0, 1]],
        ['Tension', 'face', 'right-temporalis', [0]],
    ],
    lukasz: [
        ['Trigger point', 'back', 'left-medial-gastrocnemius', [0, 1]],
        ['Tension', 'back', 'left-soleus', [0, 1, 2]],
        ['Pain', 'back', 'left-heel', [0, 1, 2]],
    ],
    noah: [
        ['Shortened', 'back', 'left-medial-hamstrings', [0]],
        ['Shortened', 'back', 'right-medial-hamstrings', [0]],
    ],
    grace: [
        ['Tension', 'back', 'left-rhomboids', [0, 1]],
        ['Tension', 'back', 'right-rhomboids', [0, 1]],
    ],
};

export async function addSampleChartMarks({ context, visits }: SamplePractice): Promise<void> {
    const symbols = await listChartSymbols(context);

    function buildMark([symbolName, view, regionId]: SampleFinding): ChartMark {
        const symbol = symbols.find(({ name }) => name === symbolName);
        const region = getArtwork(view).regions.find(({ id }) => id === regionId);
        if (symbol === undefined || region === undefined) {
            throw new Error(`Unknown symbolName "${symbolName}" or regionId "${regionId}".`);
        }
        const { symbolIndex, color } = symbol;
        const id = context.services.cryptography.createUuid();
        return { id, ...locateRegion(view, region), kind: 'symbol', symbolIndex, color };
    }

    for (const { clientKey, clientId, noteId, visitIndex } of visits) {
        const findings = (FINDINGS[clientKey] ?? []).filter(([, , , visitIndexes]) =>
            visitIndexes.includes(visitIndex),
        );
        if (noteId !== undefined) {
            await replaceChartMarks(context, { noteId, clientId }, findings.map(buildMark));
        }
    }
}
