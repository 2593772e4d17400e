import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../../designs/tokens';
import { Button } from '../../../../components/ui/Button';
import { Row } from '../../../../components/ui/Flex';
import { Icon } from '../../../../components/ui/Icon';
import { IconButton } from '../../../../components/ui/IconButton';
import { RaisedSurface } from '../../../../components/ui/RaisedSurface';
import { Typography } from '../../../../components/ui/Typography';
import { capitalizeText } from '../../../../utils/text';
import type { ChartMark } from '../../chartMark';
import { SymbolGlyph } from '../../components/SymbolGlyph';
import { formatRegionName } from '../../regions/regionNames';
import type { ChartEditorState } from '../useChartEditor';
import { RegionSheet } from './RegionSheet';

interface SelectionBarProps {
    editor: ChartEditorState;
    mark: ChartMark;
}

/** Names the location of the selected mark, with controls to correct or remove it. */
export function SelectionBar({ editor, mark }: SelectionBarProps): ReactNode {
    const { t } = useTranslation('chart', { keyPrefix: 'canvas' });
    const [isChangingRegion, setIsChangingRegion] = useState(false);
    const unnamedLocation = mark.view === 'custom' ? editor.surface?.title : t('outsideFigure');
    return (
        <Row style={styles.bar}>
            <RaisedSurface />
            {mark.kind === 'symbol' ? (
                <SymbolGlyph symbol={mark} size="md" />
            ) : (
                <Icon name="text" />
            )}
            <Typography
                accessibilityLiveRegion="polite"
                variant="captionMedium"
                numberOfLines={2}
                style={styles.name}
            >
                {mark.region ? capitalizeText(formatRegionName(mark.region)) : unnamedLocation}
            </Typography>
            {mark.view !== 'custom' && (
                <Button
                    variant="link"
                    isCompact
                    label={t('change')}
                    accessibilityLabel={t('changeRegion')}
                    onPress={() => setIsChangingRegion(true)}
                />
            )}
            <IconButton
                variant="plain"
                icon="trash-outline"
                color="textSecondary"
                accessibilityLabel={t('removeMark')}
                onPress={() => editor.removeMarks([mark.id])}
            />
            {isChangingRegion && mark.view !== 'custom' && (
                <RegionSheet
                    title={t('changeRegion')}
                    editor={editor}
                    view={mark.view}
                    correctedMark={mark}
                    onSelect={({ view, region }) => editor.changeRegion(mark.id, view, region)}
                    onClose={() => setIsChangingRegion(false)}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    bar: { maxWidth: '100%', paddingLeft: spacing.lg },
    name: { marginHorizontal: spacing.sm },
});
