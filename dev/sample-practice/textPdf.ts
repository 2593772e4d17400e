export interface PdfLine {
    /** ASCII only. */
    text: string;
    isHeading?: boolean;
}

const FIRST_PAGE_OBJECT_NUMBER = 5;

function buildContentStream(lines: readonly PdfLine[]): string {
    const operators = lines.map(({ text, isHeading }) => {
        const font = isHeading ? '/Bold 16 Tf' : '/Regular 12 Tf';
        return `${font} (${text.replace(/[\\()]/g, '\\$&')}) Tj T*`;
    });
    const content = `BT 72 710 Td 20 TL\n${operators.join('\n')}\nET`;
    return `<</Length ${content.length}>>\nstream\n${content}\nendstream`;
}

/** Writes Letter pages of plain text. Loading a PDF library would slow every sample practice. */
export function buildTextPdf(pages: readonly (readonly PdfLine[])[]): Uint8Array {
    const getPageObjectNumber = (pageIndex: number): number =>
        FIRST_PAGE_OBJECT_NUMBER + 2 * pageIndex;
    const pageReferences = pages.map((_, pageIndex) => `${getPageObjectNumber(pageIndex)} 0 R`);
    const objects = [
        '<</Type /Catalog /Pages 2 0 R>>',
        `<</Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pages.length}>>`,
        '<</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>',
        '<</Type /Font /Subtype /Type1 /BaseFont /Helvetica-Bold>>',
        ...pages.flatMap((lines, pageIndex) => [
            `<</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]
            /Resources <</Font <</Regular 3 0 R /Bold 4 0 R>>>>
            /Contents ${getPageObjectNumber(pageIndex) + 1} 0 R>>`,
            buildContentStream(lines),
        ]),
    ];

    let body = '%PDF-1.4\n';
    let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    for (const [index, object] of objects.entries()) {
        crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
        body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    }
    const trailer = `trailer\n<</Size ${objects.length + 1} /Root 1 0 R>>\nstartxref\n${body.length}`;
    return new TextEncoder().encode(`${body}${crossReferences}${trailer}\n%%EOF\n`);
}
