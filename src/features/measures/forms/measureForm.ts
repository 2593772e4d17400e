import type { ComponentType } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { MeasureType } from '../../../database/tables/measures';
import type { MeasureContent, MeasureDataByType } from '../measure';
import type { LefsFormValues } from './lefsForm';
import type { MmtFormValues } from './mmtForm';
import type { PartFormValues } from './partForm';
import type { PsfsFormValues } from './psfsForm';
import type { RomFormValues } from './romForm';

export interface FormValuesByType {
    ROM: RomFormValues;
    MMT: MmtFormValues;
    PSFS: PsfsFormValues;
    LEFS: LefsFormValues;
    PART: PartFormValues;
}

export interface MeasureFormProps<Type extends MeasureType> {
    form: UseFormReturn<FormValuesByType[Type], unknown, MeasureContent>;
}

export interface MeasureFieldsProps<Type extends MeasureType> extends MeasureFormProps<Type> {
    /** Oldest first. */
    earlierData: readonly MeasureDataByType[Type][];
}

export interface MeasureFormDefinition<Type extends MeasureType> {
    schema: z.ZodType<MeasureContent, FormValuesByType[Type]>;
    /** A correction keeps the results of `data`. A retest keeps only its rows. */
    createValues: (
        data: MeasureDataByType[Type] | undefined,
        keepsResults: boolean,
    ) => FormValuesByType[Type];
    Fields: ComponentType<MeasureFieldsProps<Type>>;
    /** The running score, pinned above the save button. */
    Score?: ComponentType<MeasureFormProps<Type>>;
}
