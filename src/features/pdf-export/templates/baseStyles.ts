import { documentColors as colors, documentFontFamilies } from '../../../../designs/documentTheme';

export const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
    -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
}
body {
    font: 400 9.5pt/1.45 '${documentFontFamilies.sans}', sans-serif; color: ${colors.text};
    overflow-wrap: anywhere; font-variant-ligatures: no-common-ligatures; orphans: 2; widows: 2;
}
/* Without the padding, rounding clips a border at the edge of the printable area. */
article { padding: 0 1px; }
article + article { break-before: page; page-break-before: always; }
section { margin-top: 13pt; }
figure, tr, li, .unbroken { break-inside: avoid; }
img, figure svg { display: block; }
ul { list-style: none; }
strong, h1, h2, h3, th { font-weight: 600; }
em { font: italic 400 1.1em/1 '${documentFontFamilies.serif}', serif; letter-spacing: 0; }
h1 { font-size: 24pt; line-height: 1.15; letter-spacing: -0.5pt; }
h3 { font-size: inherit; }

h2, th, dt, .label {
    font-size: 7pt; font-weight: 600; letter-spacing: 0.5pt; text-transform: uppercase;
    color: ${colors.textSecondary};
}
/* WebKit ignores break-after: avoid. The padding reserves space for the lines after a heading. */
h2 {
    display: flex; align-items: center; gap: 8pt; font-size: 7.5pt; color: ${colors.accentText};
    break-inside: avoid; padding-bottom: 44pt; margin-bottom: -40pt;
}
h2::after { content: ''; flex: 1; border-top: 0.5pt solid ${colors.rule}; }

table { width: 100%; border-spacing: 0; }
th, td { padding: 4pt 0 4pt 12pt; text-align: left; vertical-align: baseline; }
th:first-child, td:first-child { padding-left: 0; }
th { white-space: nowrap; border-bottom: 0.75pt solid ${colors.text}; }
.compact td { padding-top: 2.5pt; padding-bottom: 2.5pt; }
tr + tr td { border-top: 0.5pt solid ${colors.rowRule}; }

.text { white-space: pre-wrap; unicode-bidi: plaintext; }
.secondary { color: ${colors.textSecondary}; }
.caption { font-size: 8pt; color: ${colors.textSecondary}; }
.nowrap, .numeric { white-space: nowrap; }
.numeric { text-align: right; }
.row { display: flex; justify-content: space-between; align-items: baseline; gap: 16pt; }
.columns { display: flex; gap: 24pt; break-inside: avoid; }
.columns > * { flex: 1; min-width: 0; }
`;
