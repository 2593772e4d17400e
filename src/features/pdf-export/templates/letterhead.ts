import { i18n } from '../../../i18n/i18n';
import type { InvoiceSnapshot } from '../../billing/invoice';
import { formatSignerName } from '../../practice/practice';
import { renderTemplate } from './renderTemplate';

export type Letterhead = InvoiceSnapshot['practice'] & { logoUri: string | null };

const TEMPLATE = `
<header class="letterhead">
    {{#logoUri}}<img src="{{.}}" alt="">{{/logoUri}}
    <div class="practice">
        <strong>{{name}}</strong>
        <p class="secondary">{{signerName}}</p>
        {{#identifiers}}<p class="caption">{{.}}</p>{{/identifiers}}
    </div>
    <p class="address caption text">{{letterheadText}}</p>
</header>`;

const COMPACT_TEMPLATE = `
<header class="compact-letterhead row">
    <strong>{{name}}</strong><span class="caption">{{signerName}}</span>
</header>`;

function formatIdentifiers({ npi, licenceText }: Letterhead): string {
    const npiText = npi && `${i18n.t('documents:identity.npi')} ${npi}`;
    return [npiText, ...licenceText.split('\n')].filter(Boolean).join(' · ');
}

export function renderLetterhead(
    letterhead: Letterhead,
    { showsIdentifiers }: { showsIdentifiers: boolean },
): string {
    return renderTemplate(TEMPLATE, {
        ...letterhead,
        signerName: formatSignerName(letterhead),
        identifiers: showsIdentifiers && formatIdentifiers(letterhead),
    });
}

/** For the pages of a record that follow its summary. */
export function renderCompactLetterhead(letterhead: Letterhead): string {
    const signerName = formatSignerName(letterhead);
    return renderTemplate(COMPACT_TEMPLATE, { name: letterhead.name, signerName });
}
