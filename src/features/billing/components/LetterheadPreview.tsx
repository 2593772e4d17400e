import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../../designs/tokens';
import { Banner } from '../../../components/ui/Banner';
import { Column, Row } from '../../../components/ui/Flex';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { useStoredImageUri } from '../../file-storage/useStoredImageUri';
import { formatSignerName } from '../../practice/practice';
import { usePractice } from '../../practice/usePractice';

const LOGO_SIZE = 56;
const PLACEHOLDER_LINE_WIDTHS = ['40%', '100%', '85%'] as const;

/** The top of a printed page, with the saved logo and the unsaved `letterheadText`. */
export function LetterheadPreview({ letterheadText }: { letterheadText: string }): ReactNode {
    const { t } = useTranslation('billing');
    const styles = useStyles();
    const practice = usePractice();
    const logoQuery = useStoredImageUri(practice.logoFileId);
    return (
        <>
            <Column role="group" aria-label={t('letterhead.preview')} gap="sm" style={styles.page}>
                <Row gap="md" align="flex-start" style={styles.letterhead}>
                    {practice.logoFileId !== null && (
                        <Image
                            source={logoQuery.data}
                            alt={t('logo.title')}
                            cachePolicy="none"
                            contentFit="contain"
                            style={styles.logo}
                        />
                    )}
                    <Column flex={1}>
                        <Typography variant="bodyStrong" color="paperText">
                            {practice.name}
                        </Typography>
                        <Typography variant="footnote" color="paperText">
                            {`${formatSignerName(practice)}\n${letterheadText.trim()}`.trim()}
                        </Typography>
                    </Column>
                </Row>
                {PLACEHOLDER_LINE_WIDTHS.map((width) => (
                    <View key={width} style={[styles.placeholderLine, { width }]} />
                ))}
            </Column>
            {logoQuery.isError && <Banner tone="danger" message={t('logo.damaged')} />}
        </>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    page: {
        padding: spacing.lg,
        borderRadius: radii.sm,
        backgroundColor: colors.paper,
        boxShadow: shadows.card,
    },
    letterhead: {
        marginBottom: spacing.sm,
        paddingBottom: spacing.md,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: colors.paperText,
    },
    logo: { width: LOGO_SIZE, height: LOGO_SIZE },
    placeholderLine: {
        height: spacing.sm,
        borderRadius: radii.full,
        backgroundColor: colors.paperText,
        opacity: 0.08,
    },
}));
