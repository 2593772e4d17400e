import type { MeasureType } from '../../src/database/tables/measures';
import type { CalendarDate } from '../../src/utils/dates';

export type MeasureRoutes = {
    /** `note` must be a stored draft. */
    NewMeasure: {
        clientId: string;
        type: MeasureType;
        note?: { id: string; visitDate: CalendarDate };
    };
    EditMeasure: { clientId: string; measureId: string };
    Measure: { measureId: string; isOpenedFromNote?: boolean };
    MeasureTrend: { clientId: string; type: MeasureType };
};
