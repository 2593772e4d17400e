import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { toggleItem } from '../../../utils/arrays';
import { OPTIONAL_SECTIONS, type OptionalSection } from '../documentRequest';
import type { RecordContents } from '../recordContents';

interface SectionSwitchesProps {
    contents: RecordContents;
    value: OptionalSection[];
    onChange: (sections: OptionalSection[]) => void;
}

/** One switch for each optional section that has content. */
export function SectionSwitches({ contents, value, onChange }: SectionSwitchesProps): ReactNode {
    const { t } = useTranslation('print');
    const sections = OPTIONAL_SECTIONS.filter((section) => contents[section].length > 0);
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
                        subtitle={t('sections.itemCount', { count: contents[section].length })}
                        isOn={value.includes(section)}
                        onChange={() => onChange(toggleItem(value, section))}
                    />
                ))}
            </RowGroup>
        </>
    );
}
