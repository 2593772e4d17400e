import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Flex';

const GUIDE_OPTIONS = [
    { name: 'grid', icon: 'grid-outline' },
    { name: 'plumbLine', icon: 'pin-outline' },
] as const;

export type GuideVisibility = Record<(typeof GUIDE_OPTIONS)[number]['name'], boolean>;

interface GuideChipsProps {
    value: GuideVisibility;
    onChange: (value: GuideVisibility) => void;
}

export function GuideChips({ value, onChange }: GuideChipsProps): ReactNode {
    const { t } = useTranslation('attachments', { keyPrefix: 'viewer' });
    return (
        <Row role="group" aria-label={t('guides')} justify="center" gap="sm">
            {GUIDE_OPTIONS.map(({ name, icon }) => (
                <Chip
                    key={name}
                    role="checkbox"
                    icon={icon}
                    label={t(name)}
                    isSelected={value[name]}
                    onPress={() => onChange({ ...value, [name]: !value[name] })}
                />
            ))}
        </Row>
    );
}
