import { BODY_VIEWS, type BodyView } from '../../../database/tables/chart';
import type { Point } from '../../../utils/geometry';
import { normalizeSearchText } from '../../../utils/searchText';
import { capitalizeText } from '../../../utils/text';
import { getArtwork, type Region } from '../artwork';
import { listRegionsByDistance } from '../findRegion';
import { compareRegions, formatRegionName } from './regionNames';

/** Clinical shorthand that is not a prefix of the names that match the pattern. */
const SYNONYMS: [RegExp, string][] = [
    [/trapezius/, 'traps'],
    [/sternocleidomastoid/, 'scm'],
    [/quadratus lumborum/, 'ql'],
    [/iliotibial/, 'itb'],
    [/tensor fasciae/, 'tfl'],
    [/temporomandibular/, 'tmj'],
    [/sacroiliac/, 'sij'],
    [/acromioclavicular/, 'acj'],
    [/gluteus/, 'glutes'],
    [/pectoralis/, 'pecs'],
    [/latissimus/, 'lats'],
    [/deltoid/, 'delts deltoids'],
    [/iliopsoas/, 'psoas flexors'],
    [/fibularis/, 'peroneals peroneus'],
    [/erector spinae/, 'erectors paraspinals'],
    [/vastus|rectus femoris/, 'quads quadriceps'],
    [/gastrocnemius|soleus/, 'calf calves'],
    [/spinatus|teres minor/, 'rotator cuff'],
];

export interface RegionOption {
    view: BodyView;
    region: Region;
    title: string;
    keywords: string[];
}

function toRegionOption(view: BodyView, region: Region): RegionOption {
    const title = capitalizeText(formatRegionName(region));
    const synonyms = SYNONYMS.flatMap(([pattern, text]) => (pattern.test(region.name) ? text : []));
    const keywords = [title, region.area, ...synonyms].join(' ').toLowerCase().split(' ');
    return { view, region, title, keywords };
}

function listRegionsFromHead(view: BodyView): Region[] {
    return [...getArtwork(view).regions].sort(
        (first, second) =>
            compareRegions(first, second) ||
            (`${first.name} ${first.side}` < `${second.name} ${second.side}` ? -1 : 1),
    );
}

/**
 * The regions of `view`, then those that only another view has. Those of `view` are ordered by
 * distance from the normalised `origin` if it is given, and otherwise from head to foot.
 */
export function listRegionOptions(view: BodyView, origin?: Point): RegionOption[] {
    const optionsByRegionId = new Map<string, RegionOption>();
    for (const regionView of new Set([view, ...BODY_VIEWS])) {
        const regions =
            origin && regionView === view
                ? listRegionsByDistance(view, origin).map(({ region }) => region)
                : listRegionsFromHead(regionView);
        for (const region of regions.filter(({ id }) => !optionsByRegionId.has(id))) {
            optionsByRegionId.set(region.id, toRegionOption(regionView, region));
        }
    }
    return [...optionsByRegionId.values()];
}

/** Every word of `searchText` must begin a word of the region's side, name, area or shorthand. */
export function filterRegionOptions(options: RegionOption[], searchText: string): RegionOption[] {
    const tokens = normalizeSearchText(searchText.replaceAll('.', ' ')).split(' ');
    return options.filter(({ keywords }) =>
        tokens.every((token) => keywords.some((keyword) => keyword.startsWith(token))),
    );
}
