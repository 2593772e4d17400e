import { degrees, PDFDocument } from '@cantoo/pdf-lib';

import {
    OPTIONAL_SECTIONS,
    type DocumentRequest,
    type RecordRequest,
} from '../../src/features/pdf-export/documentRequest';
import { generateDocument } from '../../src/features/pdf-export/generateDocument';
import type { TestContext } from '../createTestContext';
import { ignoreProgress } from '../ignoreProgress';

const HTML_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

/** By default the full clinical record. */
export function buildRecordRequest(
    clientId: string,
    fields: Partial<RecordRequest> = {},
): RecordRequest {
    const includedSections = OPTIONAL_SECTIONS;
    return { type: 'record', clientId, layout: 'clinical', includedSections, ...fields };
}

export function extractHtmlText(html: string) {
    return html
        .replace(/<head>.*?<\/head>|<[^>]+>|&ensp;/gs, ' ')
        .replace(/&(amp|lt|gt|quot|#39);/g, (_, name: string) => HTML_ENTITIES[name])
        .replace(/\s+/g, ' ')
        .trim();
}

/** Also returns the HTML that the renderer received, and its text. The footers render last. */
export async function generateTestDocument(context: TestContext, request: DocumentRequest) {
    const document = await generateDocument(context, request, ignoreProgress);
    const htmlBatches = context.services.pdfRenderer.renderedDocuments.map(({ html }) => html);
    return {
        ...document,
        htmlBatches,
        html: htmlBatches.join(''),
        text: extractHtmlText(htmlBatches.slice(0, -1).join('')),
        footerText: extractHtmlText(htmlBatches.at(-1)!),
    };
}

interface TestPdfOptions {
    /** One page for each angle. */
    rotations?: number[];
    passwords?: { userPassword?: string; ownerPassword: string };
}

export async function buildReferralPdf({ rotations = [0], passwords }: TestPdfOptions = {}) {
    const document = await PDFDocument.create();
    for (const rotation of rotations) {
        const page = document.addPage([612, 612]);
        page.setRotation(degrees(rotation));
        page.drawText('Referral letter', { x: 10, y: 10 });
    }
    if (passwords !== undefined) {
        document.encrypt({ ...passwords, algorithm: 'AES-128' });
    }
    return document.save();
}
