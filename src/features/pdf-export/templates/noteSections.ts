import { renderTemplate } from './renderTemplate';

const TEXT_TEMPLATE = `<section><h2>{{heading}}</h2><p class="text">{{text}}</p></section>`;

const LIST_TEMPLATE = `
<section>
    <h2>{{heading}}</h2>
    <ul class="{{variant}}">{{#items}}<li><bdi>{{.}}</bdi></li>{{/items}}</ul>
</section>`;

export function renderTextSection(heading: string, text: string | null): string {
    return text ? renderTemplate(TEXT_TEMPLATE, { heading, text }) : '';
}

export function renderListSection(
    heading: string,
    items: readonly string[],
    variant: 'chips' | 'checklist' = 'chips',
): string {
    return items.length > 0 ? renderTemplate(LIST_TEMPLATE, { heading, items, variant }) : '';
}
