import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/ui/CardList';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { SheetSearchField } from '../../../components/ui/SheetSearchField';
import { listMuscleOptions } from '../measureCatalogue';

interface MusclePickerProps {
    onAdd: (muscle: string, isMidline: boolean) => void;
}

function MusclePicker({ onAdd }: MusclePickerProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'mmt' });
    const [searchText, setSearchText] = useState('');
    const options = listMuscleOptions(searchText);
    return (
        <>
            <SheetSearchField
                label={t('search')}
                autoCapitalize="sentences"
                value={searchText}
                onChangeText={setSearchText}
            />
            <CardList
                data={options}
                renderRow={(item) => (
                    <ListRow
                        title={item.label}
                        subtitle={item.description}
                        trailingIcon="add"
                        onPress={() => onAdd(item.muscle, item.isMidline)}
                    />
                )}
            />
        </>
    );
}

export function MuscleSheet({
    onAdd,
    onClose,
}: MusclePickerProps & { onClose: () => void }): ReactNode {
    const { t } = useTranslation('measures');
    return (
        <Sheet title={t('mmt.add')} isFullHeight onClose={onClose}>
            <MusclePicker onAdd={onAdd} />
        </Sheet>
    );
}
