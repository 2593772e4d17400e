import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useRef, type ReactNode } from 'react';

const PIXEL_RATIO = 2;

export function PageCanvas({ page }: { page: PDFPageProxy }): ReactNode {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
        const canvas = canvasRef.current;
        if (canvas === null) {
            return undefined;
        }
        const scale = (canvas.clientWidth * PIXEL_RATIO) / page.getViewport({ scale: 1 }).width;
        const viewport = page.getViewport({ scale });
        Object.assign(canvas, { width: viewport.width, height: viewport.height });
        const renderTask = page.render({ canvas, viewport });
        renderTask.promise.then(
            () => canvas.setAttribute('aria-busy', 'false'),
            (error: Error) => error.name === 'RenderingCancelledException' || console.error(error),
        );
        return () => renderTask.cancel();
    }, [page]);

    return (
        <canvas
            ref={canvasRef}
            role="img"
            aria-label={`PDF page ${page.pageNumber}`}
            aria-busy
            style={{ display: 'block', width: '100%' }}
        />
    );
}
