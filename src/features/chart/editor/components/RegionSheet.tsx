import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '../../../../../designs/tokens';
import { CardSegment } from '../../../../components/ui/CardSegment';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { IconButton } from '../../../../components/ui/IconButton';
import { ListRow } from '../../../../components/ui/ListRow';
import { SearchField } from '../../../../components/ui/SearchField';
import { Sheet } from '../../../../components/ui/Sheet';
import { VirtualList } from '../../../../components/ui/VirtualList';
import type { BodyView } from '../../../../database/tables/chart';
import { joinDetails } from '../../../../utils/text';
import type { ChartMark } from '../../chartMark';
import { capitalizeText } from '../../letterCase';
import { formatRegionName, isSameRegion } from '../../regions/regionNames';
import {
    filterRegionOptions,
    listRegionOptions,
    type RegionOption,
} from '../../regions/regionSearch';
import type { ChartEditorState } from '../useChartEditor';

interface RegionListProps {
    editor: ChartEditorState;
    view: BodyView;
    /** The mark whose region is being corrected. The regions nearest to it are listed first. */
    correctedMark?: ChartMark;
    onSelect: (option: RegionOption) => void;
}

function RegionRow({
    option,
    editor,
    view,
    correctedMark,
    onSelect,
}: RegionListProps & { option: RegionOption }): ReactNode {
    const { t } = useTranslation('chart');
    const { region } = option;
    const regionMarks = editor.marks.filter((mark) => isSameRegion(region, mark.region));
    const details = [
        capitalizeText(region.area),
        option.view !== view && t('canvas.label', { title: t(`views.${option.view}`) }),
        ...regionMarks.map(
            (mark) => mark.kind === 'symbol' && editor.symbols[mark.symbolIndex]?.name,
        ),
        ...regionMarks.map((mark) => mark.kind === 'label' && mark.text),
    ];
    return (
        <ListRow
            title={option.title}
            subtitle={joinDetails([...new Set(details)])}
            isSelected={isSameRegion(region, correctedMark?.region ?? null)}
            onPress={() => onSelect(option)}
            trailingIcon={null}
            trailing={
                correctedMark === undefined &&
                regionMarks.length > 0 && (
                    <IconButton
                        variant="plain"
                        icon="trash-outline"
                        color="textSecondary"
                        accessibilityLabel={t('regions.removeMarks', {
                            name: formatRegionName(region),
                        })}
                        onPress={() => editor.removeMarks(regionMarks.map(({ id }) => id))}
                    />
                )
            }
        />
    );
}

function RegionList(listProps: RegionListProps): ReactNode {
    const { view, correctedMark } = listProps;
    const { t } = useTranslation('chart', { keyPrefix: 'regions' });
    const [searchText, setSearchText] = useState('');
    const [allOptions] = useState(() => listRegionOptions(view, correctedMark?.points[0]));
    const options = filterRegionOptions(allOptions, searchText);
    return (
        <>
            <View style={styles.search}>
                <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
            </View>
            <VirtualList
                data={options}
                keyExtractor={({ region }) => region.id}
                renderItem={({ item, index }) => (
                    <CardSegment isFirst={index === 0} isLast={index === options.length - 1}>
                        <RegionRow {...listProps} option={item} />
                    </CardSegment>
                )}
                ListEmptyComponent={
                    <EmptyState
                        icon="search-outline"
                        title={t('noResultsTitle')}
                        message={t('noResultsMessage')}
                    />
                }
            />
        </>
    );
}

interface RegionSheetProps extends RegionListProps {
    title: string;
    /** Also called after `onSelect`. */
    onClose: () => void;
}

export function RegionSheet({
    title,
    onSelect,
    onClose,
    ...listProps
}: RegionSheetProps): ReactNode {
    return (
        <Sheet title={title} onClose={onClose} isFullHeight>
            <RegionList
                {...listProps}
                onSelect={(option) => {
                    onSelect(option);
                    onClose();
                }}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
