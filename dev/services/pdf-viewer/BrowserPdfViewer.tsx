import type { PDFPageProxy } from 'pdfjs-dist';
import {
    useEffect,
    useEffectEvent,
    useState,
    type CSSProperties,
    type ReactNode,
    type UIEvent,
} from 'react';

import { documentColors } from '../../../designs/documentTheme';
import { spacing } from '../../../designs/tokens';
import type { PdfViewerProps } from '../../../src/services/documentServices';
import { useServices } from '../../../src/services/ServicesContext';
import { loadPdfPages } from './loadPdfPages';
import { PageCanvas } from './PageCanvas';

/** Pages further than this from the current page have no canvas. */
const OVERSCAN_PAGE_COUNT = 2;

function getPageStyle(page: PDFPageProxy, isZoomed: boolean): CSSProperties {
    const { width, height } = page.getViewport({ scale: 1 });
    return {
        width: isZoomed ? '200%' : '100%',
        aspectRatio: width / height,
        marginBottom: spacing.md,
        background: documentColors.paper,
    };
}

/** Replaces react-native-pdf in the preview. A double click toggles the zoom. */
export function BrowserPdfViewer(props: PdfViewerProps): ReactNode {
    const { uri, password, onLoad, onPageChange, onError } = props;
    const { fileStore } = useServices();
    const [pages, setPages] = useState<PDFPageProxy[]>([]);
    const [currentIndex, setCurrentIndex] = useState(0);
    const [isZoomed, setIsZoomed] = useState(false);

    const showPages = useEffectEvent((loadedPages: PDFPageProxy[]) => {
        setPages(loadedPages);
        onLoad(loadedPages.length);
    });
    const reportError = useEffectEvent((error: Error) =>
        onError(error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable'),
    );

    useEffect(() => {
        const controller = new AbortController();
        const { signal } = controller;
        fileStore
            .readFile(uri)
            .then((bytes) => loadPdfPages(bytes, password, signal))
            .then(
                (loadedPages) => signal.aborted || showPages(loadedPages),
                (error: Error) => signal.aborted || reportError(error),
            );
        return () => controller.abort();
    }, [fileStore, password, uri]);

    function updateCurrentPage({ currentTarget }: UIEvent<HTMLElement>): void {
        const { scrollTop, scrollHeight, clientHeight } = currentTarget;
        const scrollFraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
        const pageIndex = Math.round(scrollFraction * (pages.length - 1));
        setCurrentIndex(pageIndex);
        onPageChange?.(pageIndex + 1);
    }

    return (
        <div
            role="document"
            tabIndex={0}
            style={{ flex: '1 1 0', minHeight: 0, overflow: 'auto' }}
            onScroll={updateCurrentPage}
            onDoubleClick={() => setIsZoomed(!isZoomed)}
        >
            {pages.map((page, pageIndex) => (
                <div key={page.pageNumber} style={getPageStyle(page, isZoomed)}>
                    {Math.abs(pageIndex - currentIndex) <= OVERSCAN_PAGE_COUNT && (
                        <PageCanvas key={String(isZoomed)} page={page} />
                    )}
                </div>
            ))}
        </div>
    );
}
