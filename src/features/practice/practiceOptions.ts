import type { IconName } from '../../components/ui/Icon';
import { NOTE_FORMATS, PROFESSIONS, type Profession } from '../../database/tables/core';
import { i18n } from '../../i18n/i18n';

const PROFESSION_ICONS: Record<Profession, IconName> = {
    massage: 'hand-left-outline',
    physio: 'walk-outline',
    chiro: 'body-outline',
    acupuncture: 'leaf-outline',
};

export const PROFESSION_OPTIONS = PROFESSIONS.map((profession) => ({
    value: profession,
    label: i18n.t(`practice:professions.${profession}.label`),
    description: i18n.t(`practice:professions.${profession}.description`),
    icon: PROFESSION_ICONS[profession],
}));

export const FORMAT_OPTIONS = NOTE_FORMATS.map((format) => ({
    value: format,
    label: i18n.t(`practice:formats.${format}.label`),
    description: i18n.t(`practice:formats.${format}.description`),
}));
