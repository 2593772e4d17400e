import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../src/components/ui/Card';
import { Column, Row } from '../../../src/components/ui/Flex';
import { CHIP_GROUP_NAMES } from '../../../src/database/tables/notes';
import { ChartPreview } from '../../../src/features/chart/components/ChartPreview';
import { LabelledTexts } from '../../../src/features/notes/components/LabelledTexts';
import { PainMeters } from '../../../src/features/notes/components/PainMeters';
import { CHIP_FIELD_NAMES, hasPainScore, type NoteContent } from '../../../src/features/notes/note';
import { listFilledSections } from '../../../src/features/notes/noteFormats';
import { useIsTablet } from '../../../src/hooks/useIsTablet';
import { SignedMeasures } from '../../measures/NoteMeasures';

/** `children` precede the content. On a tablet, a chart with marks gets its own column. */
export function NoteBody({
    content,
    children,
}: PropsWithChildren<{ content: NoteContent }>): ReactNode {
    const { t } = useTranslation(['notes', 'phrases']);
    const hasChartColumn = useIsTablet() && content.chart.marks.length > 0;
    const chartPreview = <ChartPreview chart={content.chart} />;
    const chipTexts = CHIP_GROUP_NAMES.map((groupName) => ({
        label: t(`phrases:chips.${groupName}.title`),
        text: content[CHIP_FIELD_NAMES[groupName]].join(', '),
    }));

    return (
        <Row gap="lg" align="flex-start">
            <Column flex={3} gap="md">
                {children}
                {hasPainScore(content) && (
                    <Card label={t('pain.title')}>
                        <PainMeters scores={content} />
                    </Card>
                )}
                <LabelledTexts items={listFilledSections(content)} />
                {!hasChartColumn && chartPreview}
                <LabelledTexts items={chipTexts.filter(({ text }) => text !== '')} />
                <SignedMeasures measures={content.measures} />
            </Column>
            {hasChartColumn && <Column flex={2}>{chartPreview}</Column>}
        </Row>
    );
}
