import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { toggleItem } from '../../../utils/arrays';
import { OPTIONAL_SECTIONS, type OptionalSection } from '../documentRequest';
import type { RecordContentCounts } from '../recordContents';

interface SectionSwitchesProps {
    counts: RecordContentCounts;
    value: OptionalSection[];
    onChange: (sections: OptionalSection[]) => void;
}

/** One switch for each optional section that has content. */
export function SectionSwitches({ counts, value, onChange }: SectionSwitchesProps): ReactNode {
    const { t } = useTranslation('print');
    const sections = OPTIONAL_SECTIONS.filter((section) => counts[section] > 0);
    if (sections.length === 0) {
        return null;
    }
    return (
        <>
            <SectionLabel text={t('sections.label')} />
            <RowGroup>
                {sections.map((section) => (
                    <SwitchRow
                        key={section}
                        title={t(`sections.${section}`)}
                        subtitle={t('sections.itemCount', { count: counts[section] })}
                        isOn={value.includes(section)}
                        onChange={() => onChange(toggleItem(value, section))}
                    />
                ))}
            </RowGroup>
        </>
    );
}
