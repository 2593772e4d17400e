import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../../components/ui/Chip';
import { ChipGroup } from '../../../../components/ui/ChipGroup';
import { DateSheet } from '../../../../components/ui/DateSheet';
import { OptionList } from '../../../../components/ui/OptionList';
import { useToast } from '../../../../components/ui/overlayContexts';
import { Sheet } from '../../../../components/ui/Sheet';
import { useToday } from '../../../../hooks/useCurrentTime';
import { FORMAT_OPTIONS } from '../../../practice/practiceOptions';
import { getFormatLabel } from '../../noteFormats';
import { useVisitDateFormatter } from '../../useVisitDateFormatter';
import { useDraftField, useNoteEditor } from '../NoteEditorContext';
import { MinutesForm } from './MinutesForm';

function FormatChip(): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'visit' });
    const editor = useNoteEditor();
    const showToast = useToast();
    const format = useDraftField('format');
    const isLocked = useDraftField('isFormatLocked');
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Chip
                icon={isLocked ? 'lock-closed-outline' : 'document-text-outline'}
                label={getFormatLabel(format)}
                accessibilityLabel={`${t('format')}, ${getFormatLabel(format)}`}
                onPress={() =>
                    isLocked
                        ? showToast({ message: t('formatLocked'), tone: 'error' })
                        : setIsOpen(true)
                }
            />
            {isOpen && (
                <Sheet title={t('format')} onClose={() => setIsOpen(false)}>
                    <OptionList
                        accessibilityLabel={t('format')}
                        options={FORMAT_OPTIONS}
                        value={format}
                        onChange={(selectedFormat) => {
                            setIsOpen(false);
                            editor.setFormat(selectedFormat);
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}

function DateChip(): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'visit' });
    const editor = useNoteEditor();
    const today = useToday();
    const formatVisitDate = useVisitDateFormatter();
    const visitDate = useDraftField('visitDate');
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Chip
                icon="calendar-clear-outline"
                label={formatVisitDate(visitDate)}
                accessibilityLabel={`${t('date')}, ${formatVisitDate(visitDate)}`}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <DateSheet
                    title={t('date')}
                    value={visitDate}
                    maxDate={today}
                    onChange={(date) => editor.updateDraft({ visitDate: date })}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}

function MinutesChip(): ReactNode {
    const { t } = useTranslation('notes', { keyPrefix: 'visit' });
    const editor = useNoteEditor();
    const minutes = useDraftField('treatmentMinutes');
    const [isOpen, setIsOpen] = useState(false);
    const label = minutes === null ? t('minutesBlank') : t('minutesValue', { minutes });
    return (
        <>
            <Chip
                icon="time-outline"
                label={label}
                accessibilityLabel={`${t('minutes')}, ${label}`}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('minutes')} onClose={() => setIsOpen(false)}>
                    <MinutesForm
                        value={minutes}
                        onSubmit={(treatmentMinutes) => {
                            setIsOpen(false);
                            editor.updateDraft({ treatmentMinutes });
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}

export function VisitDetails(): ReactNode {
    const { t } = useTranslation('notes');
    return (
        <ChipGroup isScrollable accessibilityLabel={t('visit.details')}>
            <FormatChip />
            <DateChip />
            <MinutesChip />
        </ChipGroup>
    );
}
