import type { NoteRecord } from '../../notes/note';
import { getLabels, renderTemplate } from './renderTemplate';

const TEMPLATE = `
<p class="notice unbroken">
    <strong class="label">{{title}}</strong> <span class="text">{{text}}</span>
</p>`;

export function renderNotice(notice: { title: string; text: string | null }): string {
    return renderTemplate(TEMPLATE, notice);
}

export function renderNoteNotices({ signature, isEnteredInError }: NoteRecord): string {
    const noticeKeys = [
        signature === null && 'draft',
        isEnteredInError && 'enteredInError',
        signature?.isHashValid === false && 'hashMismatch',
    ] as const;
    return noticeKeys
        .filter((key) => key !== false)
        .map((key) => renderNotice(getLabels().notices[key]))
        .join('');
}
