import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button';
import { Column } from '../../src/components/ui/Flex';
import { Icon } from '../../src/components/ui/Icon';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { SectionLabel } from '../../src/components/ui/SectionLabel';
import { formatClientName } from '../../src/features/clients/client';
import { FlagLoadFailure } from '../../src/features/forms/components/FlagLoadFailure';
import { listResponsesToReview } from '../../src/features/forms/unreviewedFlagRepository';
import { useDataQuery } from '../../src/hooks/useDataQuery';
import { useStackNavigation } from '../navigation/stack';

const ROWS_PER_PAGE = 5;

/** Lists the responses with unreviewed flags. Renders nothing if there are none. */
export function FormsToReview(): ReactNode {
    const { t } = useTranslation(['forms', 'common']);
    const navigation = useStackNavigation();
    const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
    const {
        data: responses = [],
        isError,
        refetch,
    } = useDataQuery(
        ['responsesToReview', rowLimit],
        // The extra row indicates that another page exists.
        (context) => listResponsesToReview(context, rowLimit + 1),
        { keepsPreviousData: true },
    );

    if (isError) {
        return <FlagLoadFailure onRetry={() => void refetch()} />;
    }
    if (responses.length === 0) {
        return null;
    }
    return (
        <Column gap="md">
            <SectionLabel text={t('flags.formsToReview')} />
            <RowGroup>
                {responses
                    .slice(0, rowLimit)
                    .map(({ responseId, title, flagCount, ...clientName }) => (
                        <ListRow
                            key={responseId}
                            leading={<Icon name="flag" color="accent" />}
                            title={formatClientName(clientName)}
                            subtitle={t('flags.summary', { title, count: flagCount })}
                            onPress={() => navigation.navigate('FormResponse', { responseId })}
                        />
                    ))}
                {responses.length > rowLimit && (
                    <Button
                        variant="link"
                        isCompact
                        label={t('common:showMore')}
                        onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
                    />
                )}
            </RowGroup>
        </Column>
    );
}
