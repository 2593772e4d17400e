import type { MeasureType } from '../../../database/tables/measures';
import { LefsFields, LefsScore } from './LefsFields';
import { createLefsValues, lefsFormSchema } from './lefsForm';
import type { MeasureFormDefinition } from './measureForm';
import { MmtFields } from './MmtFields';
import { createMmtValues, mmtFormSchema } from './mmtForm';
import { PartFields } from './PartFields';
import { createPartValues, partFormSchema } from './partForm';
import { PsfsFields, PsfsScore } from './PsfsFields';
import { createPsfsValues, psfsFormSchema } from './psfsForm';
import { RomFields } from './RomFields';
import { createRomValues, romFormSchema } from './romForm';

export const FORM_DEFINITIONS: { [Type in MeasureType]: MeasureFormDefinition<Type> } = {
    ROM: { schema: romFormSchema, createValues: createRomValues, Fields: RomFields },
    MMT: { schema: mmtFormSchema, createValues: createMmtValues, Fields: MmtFields },
    PSFS: {
        schema: psfsFormSchema,
        createValues: createPsfsValues,
        Fields: PsfsFields,
        Score: PsfsScore,
    },
    LEFS: {
        schema: lefsFormSchema,
        createValues: createLefsValues,
        Fields: LefsFields,
        Score: LefsScore,
    },
    PART: { schema: partFormSchema, createValues: createPartValues, Fields: PartFields },
};
