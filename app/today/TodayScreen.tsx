import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { useIsLargeText } from '../../src/components/ui/fontScale';
import { IconButton } from '../../src/components/ui/IconButton';
import { LargeHeader } from '../../src/components/ui/LargeHeader';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { ClientPickerSheet } from '../../src/features/clients/components/ClientPickerSheet';
import { getTodayOverview, isOverviewEmpty } from '../../src/features/today/todayOverview';
import { getDayPeriod } from '../../src/features/today/todayText';
import { useCurrentMinute } from '../../src/hooks/useCurrentTime';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useDateFormatter } from '../../src/hooks/useDateFormatter';
import { useStackNavigation } from '../navigation/stack';
import { FirstUseState } from './FirstUseState';
import { TodaySections } from './TodaySections';

export function TodayScreen(): ReactNode {
    const { t } = useTranslation('today');
    const navigation = useStackNavigation();
    const formatter = useDateFormatter();
    const now = useCurrentMinute();
    const isLargeText = useIsLargeText();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const query = useDataQuery(['todayOverview', now], getTodayOverview, {
        keepsPreviousData: true,
    });

    const openPicker = (): void => setIsPickerOpen(true);

    const header = (
        <LargeHeader
            label={formatter.formatLongDate(now)}
            title={t('greeting')}
            emphasis={t(`dayPeriods.${getDayPeriod(now)}`)}
            actions={
                isLargeText ? (
                    <IconButton
                        variant="primary"
                        icon="add"
                        accessibilityLabel={t('newNote')}
                        onPress={openPicker}
                    />
                ) : (
                    <Button isCompact icon="add" label={t('newNote')} onPress={openPicker} />
                )
            }
        />
    );

    return (
        <Screen gradient="top" width="full" header={header}>
            <QueryView query={query}>
                {(overview) =>
                    isOverviewEmpty(overview) ? <FirstUseState /> : <TodaySections {...overview} />
                }
            </QueryView>
            {isPickerOpen && (
                <ClientPickerSheet
                    title={t('pickClient')}
                    onSelect={(clientId) => navigation.navigate('NewNote', { clientId })}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Screen>
    );
}
