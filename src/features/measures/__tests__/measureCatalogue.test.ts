import { PROFESSIONS } from '../../../database/tables/core';
import {
    listMovementOptions,
    listMuscleOptions,
    MEASURE_TYPES_BY_PROFESSION,
} from '../measureCatalogue';

describe('measure catalogue', () => {
    it.each(PROFESSIONS)('offers all five measures to profession %s', (profession) => {
        expect([...MEASURE_TYPES_BY_PROFESSION[profession]].sort()).toEqual([
            'LEFS',
            'MMT',
            'PART',
            'PSFS',
            'ROM',
        ]);
    });

    it.each([
        ['cervical', ['flexion', 'extension']],
        ['shoulder', []],
    ] as const)('lists the midline movements of joint %s', (jointKey, expected) => {
        const options = listMovementOptions(jointKey).filter((option) => option.isMidline);

        expect(options.map((option) => option.movement)).toEqual(expected);
    });

    it.each([
        ['quads', 'Quadriceps'],
        ['glute med', 'Gluteus medius'],
        [' KNEE  flexion', 'Hamstrings'],
        [' Popliteus ', 'Popliteus'],
    ])('resolves the query %p to %p first', (query, expected) => {
        expect(listMuscleOptions(query)[0]?.muscle).toBe(expected);
    });

    it('offers no typed copy of a listed muscle', () => {
        expect(listMuscleOptions('hamstrings')).toHaveLength(1);
    });
});
