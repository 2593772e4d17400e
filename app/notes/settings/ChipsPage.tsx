import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../src/components/ui/SegmentedControl';
import { CHIP_GROUP_NAMES, type ChipGroupName } from '../../../src/database/tables/notes';
import { deleteChip, saveChip } from '../../../src/features/phrases/chipRepository';
import { ChipForm } from '../../../src/features/phrases/components/ChipForm';
import { useChips } from '../../../src/features/phrases/usePhrases';
import { PhraseListPage } from './PhraseListPage';

export function ChipsPage(): ReactNode {
    const { t } = useTranslation('phrases', { keyPrefix: 'chips' });
    const [groupName, setGroupName] = useState<ChipGroupName>('technique');
    const { data: chips, error, refetch } = useChips();
    return (
        <PhraseListPage
            pageId="chips"
            query={{ data: chips?.filter((chip) => chip.groupName === groupName), error, refetch }}
            addLabel={t(`${groupName}.add`)}
            editLabel={t(`${groupName}.edit`)}
            filter={
                <SegmentedControl
                    accessibilityLabel={t('groupSelector')}
                    options={CHIP_GROUP_NAMES.map((value) => ({
                        value,
                        label: t(`${value}.title`),
                    }))}
                    value={groupName}
                    onChange={setGroupName}
                />
            }
            getRowText={(chip) => ({ title: chip.label })}
            renderForm={(chip, closeForm) => (
                <ChipForm
                    initialLabel={chip?.label}
                    saveValues={(context, { label }) =>
                        saveChip(context, { ...chip, groupName, label })
                    }
                    onSaved={closeForm}
                />
            )}
            deleteItem={deleteChip}
            restoreItem={saveChip}
        />
    );
}
