import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { CardList } from '../../../components/ui/CardList';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Column, Row } from '../../../components/ui/Flex';
import { HelpText } from '../../../components/ui/HelpText';
import { Typography } from '../../../components/ui/Typography';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { joinDetails } from '../../../utils/text';
import type { AcceptedRow, ImportPlan, RowReport } from '../importPlan';
import type { ImportedClient } from '../parseClientRow';

const CATEGORIES = ['accepted', 'duplicates', 'rejected'] as const;
type Category = (typeof CATEGORIES)[number];

const REASON_COLORS = {
    accepted: 'warningText',
    duplicates: 'textSecondary',
    rejected: 'dangerText',
} as const;

function ClientFacts({ client }: { client: ImportedClient }): ReactNode {
    const { t } = useTranslation('clientImport', { keyPrefix: 'rows' });
    const formatter = useDateFormatter();
    const { dob, phone, email, importedLastVisitDate: lastVisitDate } = client;
    const facts = [
        dob && t('born', { date: formatter.formatDate(dob) }),
        phone,
        email,
        lastVisitDate && t('lastVisit', { date: formatter.formatDate(lastVisitDate) }),
        client.isArchived && t('archived'),
    ];
    return (
        <Typography variant="caption" color="textSecondary">
            {joinDetails(facts) || t('noContact')}
        </Typography>
    );
}

function ImportRow({
    row,
    category,
}: {
    row: RowReport | AcceptedRow;
    category: Category;
}): ReactNode {
    const { t } = useTranslation('clientImport', { keyPrefix: 'rows' });
    return (
        <Column accessible style={styles.row}>
            <Row gap="sm" align="baseline">
                <Typography variant="bodyStrong" style={styles.name}>
                    {row.name || t('noName')}
                </Typography>
                <Typography variant="footnote" color="textSecondary">
                    {t('number', { rowNumber: row.rowNumber })}
                </Typography>
            </Row>
            {'client' in row && <ClientFacts client={row.client} />}
            {row.reasons.length > 0 && (
                <Typography variant="caption" color={REASON_COLORS[category]}>
                    {row.reasons.join('\n')}
                </Typography>
            )}
        </Column>
    );
}

/** The rows of `plan` by category. `children` scroll above them. */
export function ImportRowList({
    plan,
    children,
}: PropsWithChildren<{ plan: ImportPlan }>): ReactNode {
    const { t } = useTranslation('clientImport', { keyPrefix: 'rows' });
    const [selectedCategory, setSelectedCategory] = useState<Category | null>(null);
    const category =
        selectedCategory ?? CATEGORIES.find((name) => plan[name].length > 0) ?? 'accepted';
    const rows: RowReport[] = plan[category];

    const categoryTabs = (
        <>
            <ChipGroup role="tablist" accessibilityLabel={t('title')} isScrollable>
                {CATEGORIES.map((name) => (
                    <Chip
                        key={name}
                        role="tab"
                        label={t(`categories.${name}`, { rowCount: plan[name].length })}
                        isSelected={name === category}
                        onPress={() => setSelectedCategory(name)}
                    />
                ))}
            </ChipGroup>
            {rows.length === 0 && <HelpText text={t(`empty.${category}`)} />}
        </>
    );

    return (
        <CardList
            data={rows}
            keyExtractor={(row) => String(row.rowNumber)}
            ListHeaderComponent={
                <Column gap="md" style={styles.header}>
                    {children}
                    {plan.isComplete && categoryTabs}
                </Column>
            }
            renderRow={(item) => <ImportRow row={item} category={category} />}
        />
    );
}

const styles = StyleSheet.create({
    header: { paddingBottom: spacing.sm },
    row: { paddingVertical: spacing.md },
    name: { flex: 1 },
});
