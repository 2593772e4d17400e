import { PDFDocument } from '@cantoo/pdf-lib';

import { drawPostureFigure } from '../../dev/sample-practice/postureFigure';
import { buildTextPdf } from '../../dev/sample-practice/textPdf';
import type { AppPage } from './AppPage';
import { chooseFiles } from './fileTransfer';

interface PickedFile {
    name: string;
    mimeType: string;
    buffer: Buffer;
}

export const PHOTO_FILE: PickedFile = {
    name: 'posture.bmp',
    mimeType: 'image/bmp',
    buffer: Buffer.from(drawPostureFigure(20)),
};

export const PDF_FILE: PickedFile = {
    name: 'MRI report.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(buildTextPdf([[{ text: 'Findings' }], [{ text: 'Impression' }]])),
};

export async function createProtectedPdfFile(userPassword: string): Promise<PickedFile> {
    const document = await PDFDocument.load(PDF_FILE.buffer);
    document.encrypt({ userPassword, ownerPassword: 'owner password' });
    return { ...PDF_FILE, buffer: Buffer.from(await document.save()) };
}

/** `actionLabel` is a row of the "Add attachment" sheet. */
export async function attachFiles(app: AppPage, actionLabel: string, files: PickedFile[]) {
    await app.pressButton('Add attachment');
    await chooseFiles(app, actionLabel, files);
}
