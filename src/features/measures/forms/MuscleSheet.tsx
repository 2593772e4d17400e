import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../../../designs/tokens';
import { CardSegment } from '../../../components/ui/CardSegment';
import { ListRow } from '../../../components/ui/ListRow';
import { SearchField } from '../../../components/ui/SearchField';
import { Sheet } from '../../../components/ui/Sheet';
import { VirtualList } from '../../../components/ui/VirtualList';
import { listMuscleOptions } from '../measureCatalogue';

interface MusclePickerProps {
    onAdd: (muscle: string, isMidline: boolean) => void;
}

function MusclePicker({ onAdd }: MusclePickerProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'mmt' });
    const [query, setQuery] = useState('');
    const options = listMuscleOptions(query);
    return (
        <>
            <View style={styles.search}>
                <SearchField
                    label={t('search')}
                    autoCapitalize="sentences"
                    value={query}
                    onChangeText={setQuery}
                />
            </View>
            <VirtualList
                data={options}
                renderItem={({ item, index }) => (
                    <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
                        <ListRow
                            title={item.label}
                            subtitle={item.description}
                            trailingIcon="add"
                            onPress={() => onAdd(item.muscle, item.isMidline)}
                        />
                    </CardSegment>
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

const styles = StyleSheet.create({
    search: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
