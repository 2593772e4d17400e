import { i18n } from '../../../i18n/i18n';
import type { DateFormatter } from '../../../utils/dateFormatter';
import { formatClientName, type Client } from '../../clients/client';
import { getLabels, renderTemplate } from './renderTemplate';

export type ClientIdentity = Pick<Client, 'firstName' | 'lastName' | 'dob'>;

export interface Fact {
    label: string;
    /** A fact without a value is omitted. */
    value: string | null;
}

const TEMPLATE = `
<dl class="facts">
    {{#facts}}<div><dt>{{label}}</dt><dd class="text">{{value}}</dd></div>{{/facts}}
</dl>`;

export function listIdentityFacts(client: ClientIdentity, formatter: DateFormatter): Fact[] {
    const birthDate = client.dob && formatter.formatDate(client.dob);
    return [
        { label: getLabels().identity.client, value: formatClientName(client) },
        { label: getLabels().identity.birthDate, value: birthDate },
    ];
}

export function formatMinutes(minuteCount: number | null): string | null {
    return minuteCount === null ? null : i18n.t('documents:minutes', { minuteCount });
}

export function renderFactList(facts: readonly Fact[]): string {
    return renderTemplate(TEMPLATE, { facts: facts.filter((fact) => fact.value) });
}
