import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

import { readPageTexts, readPdfPages } from '../../../../test/pdfReader';
import { pdfProtector } from '../../../services/device/pdfProtector';

const PASSWORD = 'clé du port';

async function createProtectedPdf(password = PASSWORD) {
    const document = await PDFDocument.create();
    document.setTitle('Maya Okafor');
    const page = document.addPage();
    page.drawText('Left shoulder pain');
    const annotation = { Subtype: 'Text', Rect: [0, 0, 9, 9], Contents: PDFString.of('Urgent') };
    page.node.set(PDFName.of('Annots'), document.context.obj([annotation]));
    return pdfProtector.protectPdf(await document.save(), password);
}

let protectedBytes: Uint8Array;

beforeAll(async () => {
    protectedBytes = await createProtectedPdf();
});

it.each([undefined, '', 'incorrect'])('does not open with the password %p', async (password) => {
    await expect(readPdfPages(protectedBytes, password)).rejects.toThrow('PasswordException');
});

it('opens with the correct password', async () => {
    expect(await readPageTexts(protectedBytes, PASSWORD)).toEqual(['Left shoulder pain']);
});

it('normalises a password that was typed with combining accents', async () => {
    const bytes = await createProtectedPdf(PASSWORD.normalize('NFD'));

    expect(await readPageTexts(bytes, PASSWORD)).toEqual(['Left shoulder pain']);
});

it('uses the AES-256 crypt filter', () => {
    expect(Buffer.from(protectedBytes).toString('latin1')).toContain('/CFM /AESV3');
});

it('leaves no metadata or annotation in plaintext', () => {
    expect(Buffer.from(protectedBytes).toString('latin1')).not.toMatch(/\/Title|Urgent/);
});

it('preserves the strings of a page dictionary', async () => {
    const [page] = await readPdfPages(protectedBytes, PASSWORD);

    expect(page?.annotations).toMatchObject([{ contentsObj: { str: 'Urgent' } }]);
});
