import { degrees, reduceRotation, type PDFEmbeddedPage, type PDFPage } from '@cantoo/pdf-lib';

import { FOOTER_HEIGHT } from './pageSetup';

function getDisplayedWidth(page: PDFPage): number {
    const { width, height } = page.getCropBox();
    return getRotation(page) % 180 === 0 ? width : height;
}

/** The clockwise angle by which a reader rotates the page. Scanners often set one. */
function getRotation(page: PDFPage): 0 | 90 | 180 | 270 {
    return reduceRotation((page.getRotation().angle % 360) + 360);
}

/** Extends the displayed bottom edge of `page`, so that a footer covers none of its content. */
export function addFooterMargin(page: PDFPage, footerWidth: number): void {
    const { x, y, width, height } = page.getCropBox();
    const margin = (FOOTER_HEIGHT * getDisplayedWidth(page)) / footerWidth;
    const box = {
        0: { x, y: y - margin, width, height: height + margin },
        90: { x, y, width: width + margin, height },
        180: { x, y, width, height: height + margin },
        270: { x: x - margin, y, width: width + margin, height },
    }[getRotation(page)];
    page.setMediaBox(box.x, box.y, box.width, box.height);
    page.setCropBox(box.x, box.y, box.width, box.height);
}

/** Draws `footer` along the displayed bottom edge of `page`, scaled to its width. */
export function drawFooter(page: PDFPage, footer: PDFEmbeddedPage): void {
    const { x, y, width, height } = page.getCropBox();
    const rotation = getRotation(page);
    const origin = {
        0: { x, y },
        90: { x: x + width, y },
        180: { x: x + width, y: y + height },
        270: { x, y: y + height },
    }[rotation];
    const size = footer.scale(getDisplayedWidth(page) / footer.width);
    page.drawPage(footer, { ...origin, ...size, rotate: degrees(rotation) });
}
