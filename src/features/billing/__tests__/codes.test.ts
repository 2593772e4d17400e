import { parseDiagnosisCode } from '../diagnosisCode';
import { isValidNpi } from '../codes/npi';
import { parseModifiers, parseProcedureCode } from '../codes/procedureCode';
import { STARTER_DIAGNOSES } from '../codes/starterDiagnoses';

describe('parseDiagnosisCode', () => {
    it.each([
        ['s134xxa', 'S13.4XXA'],
        [' m54.2 ', 'M54.2'],
        ['M1A.0710', 'M1A.0710'],
        ['U07.1', 'U07.1'],
        ['qa00101', 'QA0.0101'],
        ['I10', 'I10'],
        ['R52.', 'R52'],
        ['V43.52XA', 'V43.52XA'],
    ])('reads %j as %s', (text, expectedCode) => {
        expect(parseDiagnosisCode(text)).toBe(expectedCode);
    });

    it.each(['ZZ', '', 'M5', 'M5.42', '54.2', 'M54..2', 'S13.4XXAA', 'neck', '97140'])(
        'rejects %j',
        (text) => {
            expect(parseDiagnosisCode(text)).toBeNull();
        },
    );

    it('returns every starter code unchanged', () => {
        const codes = Object.keys(STARTER_DIAGNOSES);

        expect(codes.map(parseDiagnosisCode)).toEqual(codes);
    });
});

describe('parseProcedureCode', () => {
    it.each([
        [' 97140', '97140'],
        ['g0283', 'G0283'],
        ['9714', null],
        ['971400', null],
        ['97-14', null],
    ])('reads %j as %j', (text, expectedCode) => {
        expect(parseProcedureCode(text)).toBe(expectedCode);
    });
});

describe('parseModifiers', () => {
    it.each([
        ['', []],
        ['gp, 59', ['GP', '59']],
        ['-GP-59', ['GP', '59']],
        ['GP59', ['GP', '59']],
        ['GP GP', ['GP']],
        ['GPX', null],
        ['GP KX 59 XS XU', null],
    ])('reads %j as %j', (text, expectedModifiers) => {
        expect(parseModifiers(text)).toEqual(expectedModifiers);
    });
});

describe('isValidNpi', () => {
    it.each([
        ['1234567893', true],
        ['1234567890', false],
        ['1234567983', false],
        ['123456789', false],
    ])('for %s is %s', (npi, expectedResult) => {
        expect(isValidNpi(npi)).toBe(expectedResult);
    });
});
