import type { IconName } from '../../../components/ui/Icon';
import type { FormKind } from '../../../database/tables/forms';

export const KIND_ICONS: Record<FormKind, IconName> = {
    intake: 'person-outline',
    history: 'pulse-outline',
    consent: 'shield-checkmark-outline',
};
