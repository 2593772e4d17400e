import type { ComponentType } from 'react';

/** All lengths are in points. */
export interface PageSetup {
    width: number;
    height: number;
    margins: { top: number; right: number; bottom: number; left: number };
}

export interface PdfRenderer {
    /**
     * `html` is a complete document without an `@page` rule. The renderer adds the page margins
     * and the font faces of `documentFontFamilies`, and leaves no file behind.
     */
    renderPdf(html: string, pageSetup: PageSetup): Promise<Uint8Array>;
    /** Resolves on cancellation too. Android reads `uri` after it resolves. */
    printPdf(uri: string): Promise<void>;
}

export interface PdfProtector {
    /** Returns an AES-256 encrypted copy that opens only with `password`. */
    protectPdf(bytes: Uint8Array, password: string): Promise<Uint8Array>;
}

export interface PdfViewerProps {
    /** A plaintext file in the FileStore. */
    uri: string;
    /** A change reloads the document. */
    password?: string;
    onLoad: (pageCount: number) => void;
    /** `pageNumber` starts at 1. */
    onPageChange?: (pageNumber: number) => void;
    /** `passwordRequired` means that `password` is missing or incorrect. */
    onError: (reason: 'passwordRequired' | 'unreadable') => void;
}

export interface DocumentServices {
    pdfProtector: PdfProtector;
    pdfRenderer: PdfRenderer;
    /** Fills its parent, scrolls vertically and zooms. */
    PdfViewer: ComponentType<PdfViewerProps>;
}
