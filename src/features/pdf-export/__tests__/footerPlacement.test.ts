import { degrees, grayscale, PDFDocument } from '@cantoo/pdf-lib';

import { addFooterMargin } from '../assembly/footerPlacement';

it('covers the cropped content that the footer margin would expose', async () => {
    const page = (await PDFDocument.create()).addPage([612, 792]);
    page.setCropBox(0, 300, 612, 492);
    const drawRectangle = jest.spyOn(page, 'drawRectangle');

    addFooterMargin(page, 612);

    expect(drawRectangle.mock.calls).toEqual([
        [{ x: 0, y: 252, width: 612, height: 48, rotate: degrees(0), color: grayscale(1) }],
    ]);
});
