import { documentColors as colors } from '../../../../designs/documentTheme';

const HAIRLINE = `0.5pt solid ${colors.rule}`;
const STRONG_RULE = `0.75pt solid ${colors.text}`;

const PAGE_STYLES = `
.letterhead {
    display: flex; align-items: center; gap: 11pt; padding-bottom: 11pt;
    border-bottom: ${STRONG_RULE};
}
.letterhead img { max-width: 110pt; max-height: 42pt; }
.letterhead .practice { flex: 1; }
.letterhead .practice strong { font-size: 13pt; line-height: 1.25; letter-spacing: -0.2pt; }
.letterhead .address { max-width: 45%; text-align: right; }
.compact-letterhead { padding-bottom: 6pt; border-bottom: ${STRONG_RULE}; }
.headline { margin: 16pt 0 10pt; }
.facts {
    display: flex; flex-wrap: wrap; gap: 7pt 24pt; padding: 9pt 12pt; border-radius: 8pt;
    background: ${colors.card};
}
.facts dd { font-weight: 600; text-align: left; }
.notice {
    margin: 10pt 0; padding: 7pt 12pt; border: 1.25pt solid ${colors.dangerText};
    border-radius: 8pt;
}
.notice .label { margin-right: 6pt; font-size: 9pt; color: ${colors.dangerText}; }
.signature { margin-top: 16pt; padding-top: 8pt; border-top: ${STRONG_RULE}; }
.signature-space { height: 54pt; padding-top: 14pt; }
.signature-space img { width: 200pt; height: 40pt; object-fit: contain; object-position: left; }
.signature-space + .signature { margin-top: 4pt; }
.page-footer { padding-top: 6pt; border-top: ${HAIRLINE}; font-size: 7.5pt; line-height: 1.2; }
.page-footer .section-title {
    flex: 1 0 120pt; overflow: hidden; text-align: right; text-overflow: ellipsis;
    white-space: nowrap;
}
`;

const NOTE_STYLES = `
/* Without a position, a float is painted first and precedes the letterhead in extracted text. */
aside { position: relative; float: right; width: 186pt; margin-left: 24pt; }
.clear { clear: both; }
.pain-row { display: flex; align-items: center; gap: 6pt; }
.pain-row .secondary { flex: 1; white-space: nowrap; }
.pain-row strong { width: 18pt; font-size: 13pt; line-height: 1.35; }
.chips { display: flex; flex-wrap: wrap; gap: 3pt; padding-top: 1pt; }
.chips li { padding: 1pt 7pt; border: ${HAIRLINE}; border-radius: 9pt; font-size: 0.92em; }
.chip-group { display: flex; align-items: baseline; margin-top: 2pt; }
.chip-group > span { flex: 0 0 70pt; }
.surfaces { text-align: center; }
.surfaces figure { display: inline-block; margin: 4pt 6pt 0; vertical-align: bottom; }
aside .surfaces figure { margin: 4pt 0 0; }
.surfaces figure > svg { margin: 0 auto 3pt; }
.surfaces figcaption { display: flex; justify-content: center; align-items: baseline; gap: 7pt; }
.surfaces .label { font-size: 6pt; font-weight: 400; }
.legend { display: flex; flex-wrap: wrap; justify-content: center; gap: 2pt 11pt; margin-top: 6pt; }
.legend li { display: flex; align-items: center; gap: 4pt; font-size: 8.5pt; }
.legend svg { flex: none; }
.score { padding-top: 3pt; border-top: ${HAIRLINE}; }
.hash { margin-top: 2pt; font-size: 6.5pt; }
.addendum { padding-left: 10pt; border-left: 2pt solid ${colors.accent}; }
.clean { font-size: 11pt; }
.clean section { margin-top: 19pt; }
.clean h2 { font-size: 8.5pt; margin-bottom: -38pt; }
.checklist li { display: flex; gap: 8pt; padding: 2pt 0; }
.checklist li::before {
    content: ''; flex: none; width: 9pt; height: 9pt; margin-top: 2.5pt;
    border: 1pt solid ${colors.accent}; border-radius: 3pt;
}
.closing { margin-top: 26pt; font-size: 16pt; }
`;

const RECORD_STYLES = `
.statistics { margin: 14pt 12pt 0; }
.statistics dd { font-size: 15pt; font-weight: 600; letter-spacing: -0.3pt; white-space: nowrap; }
.plot { width: 100%; height: auto; padding-top: 4pt; }
.plot-legend { min-height: 12pt; margin-top: 0; }
.trends { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 18pt; }
.trends figure { display: flex; flex-direction: column; }
.trends .plot { margin-top: auto; }
.answer { padding: 3pt 0; font-weight: 600; }
section .answer { border-bottom: 0.5pt solid ${colors.rowRule}; }
.answer .question { flex: 1; }
.answer .value { width: 36%; }
.answer .question, .answer .secondary, .flag { font-weight: 400; }
.flag {
    margin: 3pt 0 2pt; padding: 4pt 9pt; border-left: 2pt solid ${colors.accent};
    background: ${colors.card}; font-size: 8.5pt;
}
.photo { display: inline-block; width: 50%; padding: 10pt 4pt 0; vertical-align: top; }
.photo img { width: 100%; height: 232pt; object-fit: contain; background: ${colors.card}; }
.photo.scan { width: 100%; }
.photo.scan img { height: 500pt; }
.photo figcaption { margin-top: 4pt; }
.party { font-size: 11.5pt; }
.lines { margin-top: 22pt; border-bottom: ${HAIRLINE}; }
.lines td { padding-top: 6pt; padding-bottom: 6pt; }
.lines th + th, .lines td + td { padding-left: 16pt; }
.lines .description { width: 100%; }
.totals { flex: 0 0 200pt; margin-top: 8pt; }
.totals .row { padding: 2.5pt 0; }
.totals .emphasized { font-size: 14pt; font-weight: 600; }
.totals .row:last-child {
    margin-top: 4pt; padding-top: 6pt; border-top: ${HAIRLINE}; font-weight: 600;
}
`;

export const COMPONENT_STYLES = PAGE_STYLES + NOTE_STYLES + RECORD_STYLES;
