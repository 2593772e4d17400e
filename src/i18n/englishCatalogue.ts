import { activityLog } from './en/activityLog';
import { attachments } from './en/attachments';
import { backup } from './en/backup';
import { billing } from './en/billing';
import { chart } from './en/chart';
import { clientImport } from './en/clientImport';
import { clients } from './en/clients';
import { common } from './en/common';
import { dataExport } from './en/dataExport';
import { documents } from './en/documents';
import { files } from './en/files';
import { firstRun } from './en/firstRun';
import { forms } from './en/forms';
import { kiosk } from './en/kiosk';
import { legal } from './en/legal';
import { lock } from './en/lock';
import { measures } from './en/measures';
import { notes } from './en/notes';
import { passcodeReset } from './en/passcodeReset';
import { phrases } from './en/phrases';
import { practice } from './en/practice';
import { print } from './en/print';
import { schedule } from './en/schedule';
import { search } from './en/search';
import { settings } from './en/settings';
import { startup } from './en/startup';
import { today } from './en/today';

export const englishCatalogue = {
    activityLog,
    attachments,
    backup,
    billing,
    chart,
    clientImport,
    clients,
    common,
    dataExport,
    documents,
    files,
    firstRun,
    forms,
    kiosk,
    legal,
    lock,
    measures,
    notes,
    passcodeReset,
    phrases,
    practice,
    print,
    schedule,
    search,
    settings,
    startup,
    today,
} as const;
