import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../../components/ui/CardList';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { IconButton } from '../../../../components/ui/IconButton';
import { ListRow } from '../../../../components/ui/ListRow';
import { Sheet } from '../../../../components/ui/Sheet';
import { SheetSearchField } from '../../../../components/ui/SheetSearchField';
import type { BodyView } from '../../../../database/tables/chart';
import { capitalizeText, joinDetails } from '../../../../utils/text';
import type { ChartMark } from '../../chartMark';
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
            <SheetSearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
            <CardList
                data={options}
                keyExtractor={({ region }) => region.id}
                renderRow={(item) => <RegionRow {...listProps} option={item} />}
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
