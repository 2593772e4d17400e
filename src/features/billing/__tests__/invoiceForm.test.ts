import {
    addLine,
    addVisit,
    moveVisit,
    removeVisit,
    replaceLine,
    restoreVisit,
    setDiagnoses,
    toInvoiceContent,
    type InvoiceForm,
} from '../editor/invoiceForm';
import { formatDiagnosisPointers, type VisitLine } from '../invoice';
import { DEFAULT_PAYMENT_INPUT } from '../paymentInput';

const LINE: VisitLine = {
    description: 'Massage',
    cpt: '97140',
    modifiers: [],
    units: 1,
    feeCents: 6000,
    diagnosisCodes: ['M54.2', 'R51.9'],
};
const OTHER_LINE: VisitLine = { ...LINE, description: 'Heat', diagnosisCodes: ['R51.9'] };
const VISIT = { date: '2027-01-05', lines: [LINE] };
const OTHER_VISIT = { date: '2027-01-12', lines: [OTHER_LINE] };

function buildForm(visits = [VISIT, OTHER_VISIT]): InvoiceForm {
    return {
        kind: 'superbill',
        visits,
        removedLines: [],
        icd10: ['M54.2', 'R51.9'],
        placeOfService: '11',
        memo: '',
        payment: DEFAULT_PAYMENT_INPUT,
    };
}

function listPointers(form: InvoiceForm) {
    return toInvoiceContent(form).lines.map((line) => formatDiagnosisPointers(line, form.icd10));
}

describe('addVisit', () => {
    it('repeats the lines of the latest visit, in date order', () => {
        expect(addVisit(buildForm(), '2027-01-08').visits).toEqual([
            VISIT,
            { date: '2027-01-08', lines: [OTHER_LINE] },
            OTHER_VISIT,
        ]);
    });

    it('does not duplicate the lines of a date that is already selected', () => {
        expect(addVisit(buildForm(), VISIT.date).visits).toEqual([VISIT, OTHER_VISIT]);
    });

    it('repeats the lines of the only visit after its removal', () => {
        const form = removeVisit(buildForm([VISIT]), VISIT);

        expect(addVisit(form, '2026-12-22').visits).toEqual([
            { date: '2026-12-22', lines: [LINE] },
        ]);
    });
});

describe('moveVisit', () => {
    it('merges into the visit on the new date', () => {
        expect(moveVisit(buildForm(), VISIT, OTHER_VISIT.date).visits).toEqual([
            { date: '2027-01-12', lines: [OTHER_LINE, LINE] },
        ]);
    });
});

describe('restoreVisit', () => {
    it('drops pointers to diagnoses that were removed in the meantime', () => {
        const form = setDiagnoses(removeVisit(buildForm([VISIT]), VISIT), ['R51.9']);

        expect(restoreVisit(form, VISIT).visits[0]?.lines[0]?.diagnosisCodes).toEqual(['R51.9']);
    });

    it('replaces a visit that was selected again in the meantime', () => {
        const form = addVisit(removeVisit(buildForm(), VISIT), VISIT.date);

        expect(restoreVisit(form, VISIT).visits).toEqual([VISIT, OTHER_VISIT]);
    });
});

describe('addLine', () => {
    it('also fills the visits that have no line', () => {
        const form = buildForm([{ date: '2026-12-22', lines: [] }, VISIT, OTHER_VISIT]);

        const { visits } = addLine(form, VISIT.date, OTHER_LINE);

        expect(visits.map(({ lines }) => lines.length)).toEqual([1, 2, 1]);
    });
});

describe('replaceLine', () => {
    it('removes only the line of the given visit', () => {
        const { visits } = replaceLine(buildForm(), { date: VISIT.date, lineIndex: 0 }, null);

        expect(visits).toEqual([{ date: '2027-01-05', lines: [] }, OTHER_VISIT]);
    });
});

describe('setDiagnoses', () => {
    it('extends default pointers to at most four and keeps customised ones', () => {
        const form = setDiagnoses(buildForm(), ['M54.2', 'R51.9', 'I10', 'R52', 'M79.7']);

        expect(listPointers(form)).toEqual(['ABCD', 'B']);
    });

    it('keeps a pointer on its code when the letter changes', () => {
        expect(listPointers(setDiagnoses(buildForm(), ['R51.9', 'I10']))).toEqual(['AB', 'A']);
    });

    it('resets a line whose only diagnosis is removed', () => {
        expect(listPointers(setDiagnoses(buildForm(), ['M54.2', 'I10']))).toEqual(['AB', 'AB']);
    });

    it('adds no pointer to a line whose pointers were cleared', () => {
        const form = buildForm([{ ...VISIT, lines: [{ ...LINE, diagnosisCodes: [] }] }]);

        expect(listPointers(setDiagnoses(form, ['M54.2', 'R51.9', 'I10']))).toEqual(['']);
    });

    it('points every line to the first diagnosis that is added', () => {
        const form = setDiagnoses(buildForm(), []);

        expect(listPointers(setDiagnoses(form, ['I10']))).toEqual(['A', 'A']);
    });
});
