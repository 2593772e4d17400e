import { PDFDocument, type PDFPage } from '@cantoo/pdf-lib';

import type { PageSetup, PdfRenderer } from '../../../services/documentServices';
import { splitIntoBatches } from '../../../utils/arrays';
import type { ReportProgress } from '../../../utils/task';
import { renderHtmlDocument } from '../templates/htmlDocument';
import { renderPageFooter, type FooterIdentity } from '../templates/pageFooter';
import { addFooterMargin, drawFooter } from './footerPlacement';
import { FOOTER_HEIGHT } from './pageSetup';

const FOOTER_BATCH_SIZE = 100;

type AttachResult = 'attached' | 'protected' | 'unreadable';

interface LabelledPage {
    page: PDFPage;
    footerLabel: string;
}

/** Merges separately rendered batches and attached PDFs into one numbered document. */
export class PdfAssembler {
    private readonly pages: LabelledPage[] = [];

    private constructor(
        private readonly document: PDFDocument,
        private readonly renderer: PdfRenderer,
        private readonly pageSetup: PageSetup,
    ) {}

    static async create(renderer: PdfRenderer, pageSetup: PageSetup): Promise<PdfAssembler> {
        const document = await PDFDocument.create({ updateMetadata: false });
        return new PdfAssembler(document, renderer, pageSetup);
    }

    get pageCount(): number {
        return this.pages.length;
    }

    async renderPages(bodyHtml: string, pageSetup = this.pageSetup): Promise<PDFDocument> {
        const html = renderHtmlDocument(bodyHtml);
        return PDFDocument.load(await this.renderer.renderPdf(html, pageSetup));
    }

    async appendHtml(bodyHtml: string, footerLabel: string): Promise<void> {
        this.pages.push(...(await this.copyPages(await this.renderPages(bodyHtml), footerLabel)));
    }

    async prependPages(source: PDFDocument, footerLabel: string): Promise<void> {
        this.pages.unshift(...(await this.copyPages(source, footerLabel)));
    }

    /** Appends either every page of a third party's PDF or none. */
    async attachPdf(bytes: Uint8Array, footerLabel: string): Promise<AttachResult> {
        try {
            // The empty password opens a PDF that has only an owner password.
            const source = await PDFDocument.load(bytes, { password: '' });
            const attachedPages = await this.copyPages(source, footerLabel);
            attachedPages.forEach(({ page }) => addFooterMargin(page, this.pageSetup.width));
            this.pages.push(...attachedPages);
            return attachedPages.length > 0 ? 'attached' : 'unreadable';
        } catch (error) {
            return /password/i.test(String(error)) ? 'protected' : 'unreadable';
        }
    }

    /**
     * WebKit has no page counters, and pdf-lib's fonts cover only Western scripts. Each footer is
     * therefore rendered from HTML at the top of a page of its own, cropped and overlaid.
     */
    async stampFooters(identity: FooterIdentity, reportProgress: ReportProgress): Promise<void> {
        const { pageCount } = this;
        const { width, height, margins } = this.pageSetup;
        const footerSetup = { width, height, margins: { ...margins, top: 0 } };
        const numberedPages = this.pages.map((page, index) => ({ ...page, pageNumber: index + 1 }));

        for (const batch of splitIntoBatches(numberedPages, FOOTER_BATCH_SIZE)) {
            const footersHtml = batch.map(({ footerLabel, pageNumber }) =>
                renderPageFooter({ ...identity, footerLabel, pageNumber, pageCount }),
            );
            const sources = (await this.renderPages(footersHtml.join(''), footerSetup)).getPages();
            const cropBoxes = sources
                .map((source) => source.getHeight())
                .map((top) => ({ left: 0, right: width, top, bottom: top - FOOTER_HEIGHT }));
            const footers = await this.document.embedPages(sources, cropBoxes);
            for (const [index, { page, pageNumber }] of batch.entries()) {
                const footer = footers[index];
                if (footer === undefined) {
                    throw new Error(
                        `The renderer returned no footer for pageNumber ${pageNumber}.`,
                    );
                }
                drawFooter(page, footer);
                await reportProgress(pageNumber / pageCount);
            }
        }
    }

    /** Call it once, last. */
    savePdf(metadata: { title: string; author: string; creationDate: Date }): Promise<Uint8Array> {
        this.pages.forEach(({ page }) => this.document.addPage(page));
        this.document.setTitle(metadata.title);
        this.document.setAuthor(metadata.author);
        this.document.setCreationDate(metadata.creationDate);
        return this.document.save();
    }

    private async copyPages(source: PDFDocument, footerLabel: string): Promise<LabelledPage[]> {
        const pages = await this.document.copyPages(source, source.getPageIndices());
        return pages.map((page) => ({ page, footerLabel }));
    }
}
