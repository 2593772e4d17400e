import type { PaperSize } from '../../../database/tables/billing';
import type { PageSetup } from '../../../services/documentServices';

/** In points, measured from the bottom edge of the page. */
export const FOOTER_HEIGHT = 48;

const PAPER_DIMENSIONS = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
const MARGINS = { top: 40, right: 48, bottom: FOOTER_HEIGHT + 8, left: 48 };

export function getPageSetup(paperSize: PaperSize): PageSetup {
    return { ...PAPER_DIMENSIONS[paperSize], margins: MARGINS };
}
