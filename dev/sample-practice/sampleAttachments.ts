import dayjs from 'dayjs';

import type { DataContext } from '../../src/database/dataContext';
import { createPdfAttachment } from '../../src/features/attachments/attachmentRepository';
import { importImage } from '../../src/features/attachments/importAttachments';
import { writeTemporaryFile } from '../../src/features/file-storage/temporaryFiles';
import { addDays, type CalendarDate } from '../../src/utils/dates';
import { drawPostureFigure } from './postureFigure';
import { createBackdatedContext, type SamplePractice } from './samplePractice';
import { buildTextPdf, type PdfLine } from './textPdf';

const REFERRAL_LEAD_DAYS = 6;

const POSTURE_PHOTOS = [
    { visitIndex: 0, caption: 'Side view, first visit', headOffsetX: 36 },
    { visitIndex: 4, caption: 'Side view, week 8', headOffsetX: 10 },
];

function buildPage(heading: string, body: string): PdfLine[] {
    return [
        { text: heading, isHeading: true },
        ...body.split('\n').map((line) => ({ text: line.trim() })),
    ];
}

function buildReferralPdf(date: CalendarDate): Uint8Array {
    return buildTextPdf([
        buildPage(
            'Alder Street Family Medicine',
            `410 Alder Street, Portland, OR 97204 | (503) 555-0100

            ${dayjs(date).format('MMMM D, YYYY')}

            Re: Maya Okafor, born March 14, 1985

            Dear Ms Whitfield,

            Thank you for seeing Maya. She has had a left-sided neck ache for three months,
            with headaches after long days at her desk. There was no injury.

            Please assess and treat with massage therapy, every two weeks for six visits,
            and send me a short report at the end of the course.

            Diagnosis: M54.2

            Sincerely,
            Helen Marsh, MD`,
        ),
        buildPage(
            'Patient summary',
            `
            Allergies: tree nuts
            Medication: ibuprofen as needed
            Neurological examination: unremarkable
            Imaging: none`,
        ),
    ]);
}

async function addPosturePhoto(
    context: DataContext,
    clientId: string,
    { caption, headOffsetX }: (typeof POSTURE_PHOTOS)[number],
): Promise<void> {
    const bytes = drawPostureFigure(headOffsetX);
    const uri = await writeTemporaryFile(context.services, 'posture.bmp', bytes);
    await importImage(context, { clientId, kind: 'photo', caption }, uri);
    await context.services.fileStore.deleteFile(uri);
}

export async function addSampleAttachments({ context, visits }: SamplePractice): Promise<void> {
    const mayaVisits = visits.filter((visit) => visit.clientKey === 'maya');
    for (const { clientId, visitIndex, date, start } of mayaVisits) {
        const visitContext = createBackdatedContext(context, start);
        if (visitIndex === 0) {
            const bytes = buildReferralPdf(addDays(date, -REFERRAL_LEAD_DAYS));
            await createPdfAttachment(visitContext, {
                clientId,
                caption: 'Referral letter',
                bytes,
            });
        }
        const photo = POSTURE_PHOTOS.find((candidate) => candidate.visitIndex === visitIndex);
        if (photo !== undefined) {
            await addPosturePhoto(visitContext, clientId, photo);
        }
    }
}
