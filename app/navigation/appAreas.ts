import { attachmentsArea } from '../attachments/area';
import { backupArea } from '../backup/area';
import { billingArea } from '../billing/area';
import { chartArea } from '../chart/area';
import { clientImportArea } from '../client-import/area';
import { clientsArea } from '../clients/area';
import { dataExportArea } from '../data-export/area';
import { formsArea } from '../forms/area';
import { legalArea } from '../legal/area';
import { measuresArea } from '../measures/area';
import { notesArea } from '../notes/area';
import { printArea } from '../print/area';
import { scheduleArea } from '../schedule/area';
import { searchArea } from '../search/area';
import { settingsArea } from '../settings/area';
import { todayArea } from '../today/area';
import type { AppArea } from './appArea';

export const APP_AREAS: readonly AppArea[] = [
    attachmentsArea,
    backupArea,
    billingArea,
    chartArea,
    clientImportArea,
    clientsArea,
    dataExportArea,
    formsArea,
    legalArea,
    measuresArea,
    notesArea,
    printArea,
    scheduleArea,
    searchArea,
    settingsArea,
    todayArea,
];
