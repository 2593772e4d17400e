import {
    degrees,
    grayscale,
    reduceRotation,
    type PDFEmbeddedPage,
    type PDFPage,
    type Rotation,
} from '@cantoo/pdf-lib';

import { FOOTER_HEIGHT } from './pageSetup';

const WHITE = grayscale(1);

function getDisplayedWidth(page: PDFPage): number {
    const { width, height } = page.getCropBox();
    return getRotation(page) % 180 === 0 ? width : height;
}

/** The clockwise angle by which a reader rotates the page. Scanners often set one. */
function getRotation(page: PDFPage): 0 | 90 | 180 | 270 {
    return reduceRotation((page.getRotation().angle % 360) + 360);
}

/** The displayed bottom left corner of `page`, and the rotation that draws upright from it. */
function getFooterPlacement(page: PDFPage): { x: number; y: number; rotate: Rotation } {
    const { x, y, width, height } = page.getCropBox();
    const rotation = getRotation(page);
    const origin = {
        0: { x, y },
        90: { x: x + width, y },
        180: { x: x + width, y: y + height },
        270: { x, y: y + height },
    }[rotation];
    return { ...origin, rotate: degrees(rotation) };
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
    // The larger box would otherwise display content that the author had cropped.
    page.drawRectangle({
        ...getFooterPlacement(page),
        width: getDisplayedWidth(page),
        height: margin,
        color: WHITE,
    });
}

/** Draws `footer` along the displayed bottom edge of `page`, scaled to its width. */
export function drawFooter(page: PDFPage, footer: PDFEmbeddedPage): void {
    const size = footer.scale(getDisplayedWidth(page) / footer.width);
    page.drawPage(footer, { ...getFooterPlacement(page), ...size });
}
