import type { ComponentType } from 'react';

export interface PdfViewerProps {
    /** A plaintext file in the FileStore. */
    uri: string;
    password?: string;
    onLoad: (pageCount: number) => void;
    /** `pageNumber` starts at 1. */
    onPageChange?: (pageNumber: number) => void;
    onError: (reason: 'passwordRequired' | 'unreadable') => void;
}

export interface DocumentServices {
    /** Fills its parent, scrolls vertically and zooms. */
    PdfViewer?: ComponentType<PdfViewerProps>;
}
