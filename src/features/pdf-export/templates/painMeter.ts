import { documentColors } from '../../../../designs/documentTheme';
import type { PainScores } from '../../notes/note';
import { getLabels, renderTemplate } from './renderTemplate';

/** The dash pattern draws two ticks in this many viewBox units. */
const UNITS_PER_PAIN_POINT = 12;

const TEMPLATE = `
<section class="unbroken">
    <h2>{{heading}}</h2>
    {{#description}}<p>{{.}}</p>{{/description}}
    {{#rows}}
    <div class="pain-row">
        <span class="secondary">{{label}}</span>
        <svg width="116pt" height="10pt" viewBox="0 0 120 10"
            stroke-width="10" stroke-dasharray="2 4">
            <path d="M0 5H120" stroke="${documentColors.rule}" stroke-width="5"/>
            <path d="M0 5H{{filledWidth}}" stroke="${documentColors.accent}"/>
        </svg>
        <strong class="numeric">{{score}}</strong>
    </div>
    {{/rows}}
</section>`;

export function renderPainMeter(
    { painBefore, painAfter }: PainScores,
    heading: string,
    description: string | null = null,
): string {
    const rows = [
        { label: getLabels().pain.before, score: painBefore },
        { label: getLabels().pain.after, score: painAfter },
    ].flatMap(({ label, score }) =>
        score === null ? [] : [{ label, score, filledWidth: score * UNITS_PER_PAIN_POINT }],
    );
    return rows.length > 0 ? renderTemplate(TEMPLATE, { heading, description, rows }) : '';
}
