import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layout } from '../../../../designs/tokens';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { DateField } from '../../../components/ui/DateField';
import { FieldRow } from '../../../components/ui/FieldRow';
import type { Option } from '../../../components/ui/option';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useToday } from '../../../hooks/useCurrentTime';
import { i18n } from '../../../i18n/i18n';
import type { CalendarDate } from '../../../utils/dates';
import type { DateRange } from '../documentRequest';
import { getRecentRange } from '../printOptions';

const PRESET_DAY_COUNTS = [30, 90];

interface DateRangeCardProps {
    range: DateRange;
    noteCount: number;
    onChange: (range: DateRange) => void;
}

function listPresets(today: CalendarDate): Option<DateRange>[] {
    const currentYear = dayjs(today).year();
    return [
        ...PRESET_DAY_COUNTS.map((dayCount) => ({
            label: i18n.t('print:range.lastDays', { dayCount }),
            value: getRecentRange(today, dayCount),
        })),
        ...[currentYear, currentYear - 1].map((year) => ({
            label: String(year),
            value: {
                startDate: `${year}-01-01`,
                endDate: year === currentYear ? today : `${year}-12-31`,
            },
        })),
    ];
}

/** Moving one date past the other moves both, so the range is never inverted. */
export function DateRangeCard({ range, noteCount, onChange }: DateRangeCardProps): ReactNode {
    const { t } = useTranslation('print');
    const today = useToday();
    const { startDate, endDate } = range;
    const presets = listPresets(today);
    const selectedPreset = presets.find(
        ({ value }) => value.startDate === startDate && value.endDate === endDate,
    );
    return (
        <Card gap="md">
            <FieldRow minFieldWidth={layout.dateFieldMinWidth}>
                <DateField
                    label={t('range.startDate')}
                    value={startDate}
                    onChange={(date) =>
                        onChange({ startDate: date, endDate: date > endDate ? date : endDate })
                    }
                />
                <DateField
                    label={t('range.endDate')}
                    value={endDate}
                    onChange={(date) =>
                        onChange({ startDate: date < startDate ? date : startDate, endDate: date })
                    }
                />
            </FieldRow>
            <SegmentedControl
                accessibilityLabel={t('range.presets')}
                options={presets}
                value={selectedPreset?.value ?? range}
                onChange={onChange}
            />
            {noteCount === 0 ? (
                <Banner message={t('range.empty')} />
            ) : (
                <Banner
                    tone="neutral"
                    icon="document-text-outline"
                    message={t('range.noteCount', { count: noteCount })}
                />
            )}
        </Card>
    );
}
