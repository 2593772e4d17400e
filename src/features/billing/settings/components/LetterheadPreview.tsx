import { Image } from 'expo-image';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../../../../designs/tokens';
import { Banner } from '../../../../components/ui/Banner';
import { Column, Row } from '../../../../components/ui/Flex';
import { Typography } from '../../../../components/ui/Typography';
import { createStyleHook } from '../../../../components/ui/useTheme';
import { useStoredImageUri } from '../../../file-storage/useStoredImageUri';
import { formatSignerName } from '../../../practice/practice';
import { usePractice } from '../../../practice/usePractice';
import { formatProviderNumbers } from '../letterhead';

const PAGE_WIDTH = 560;
const LOGO_HEIGHT = 52;
const MAX_LOGO_WIDTH = 130;
const PLACEHOLDER_LINE_WIDTHS = ['40%', '100%', '92%', '70%'] as const;
const PRINTED_TEXT = { color: 'paperText', allowFontScaling: false } as const;

/** Lays `children` out at PAGE_WIDTH and scales the result to the available width. */
function ScaledPage({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation('billing');
    const styles = useStyles();
    const [scale, setScale] = useState(1);
    const [pageHeight, setPageHeight] = useState(0);
    return (
        <View
            role="group"
            aria-label={t('letterhead.preview')}
            onLayout={(event) => setScale(event.nativeEvent.layout.width / PAGE_WIDTH)}
            style={[styles.frame, { height: pageHeight * scale }]}
        >
            <Column
                gap="md"
                onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
                style={[styles.page, { transform: [{ scale }] }]}
            >
                {children}
            </Column>
        </View>
    );
}

function Logo({ uri }: { uri: string }): ReactNode {
    const { t } = useTranslation('billing');
    const [aspectRatio, setAspectRatio] = useState(1);
    return (
        <Image
            source={uri}
            accessibilityLabel={t('logo.title')}
            cachePolicy="none"
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={{
                width: Math.min(MAX_LOGO_WIDTH, LOGO_HEIGHT * aspectRatio),
                height: LOGO_HEIGHT,
            }}
        />
    );
}

interface LetterheadPreviewProps {
    letterheadText: string;
    licenceText: string;
}

/** The top of a printed page, in the layout of the PDF letterhead. */
export function LetterheadPreview({
    letterheadText,
    licenceText,
}: LetterheadPreviewProps): ReactNode {
    const { t } = useTranslation('billing');
    const styles = useStyles();
    const practice = usePractice();
    const logoQuery = useStoredImageUri(practice.logoFileId);
    const providerNumbers = formatProviderNumbers({ npi: practice.npi, licenceText });
    return (
        <>
            <ScaledPage>
                <Row gap="md" style={styles.letterhead}>
                    {logoQuery.data !== undefined && <Logo uri={logoQuery.data} />}
                    <Column flex={1}>
                        <Typography {...PRINTED_TEXT} variant="bodyStrong">
                            {practice.name}
                        </Typography>
                        <Typography {...PRINTED_TEXT} variant="footnote">
                            {`${formatSignerName(practice)}\n${providerNumbers}`.trim()}
                        </Typography>
                    </Column>
                    <Typography
                        {...PRINTED_TEXT}
                        variant="footnote"
                        align="right"
                        style={styles.address}
                    >
                        {letterheadText.trim()}
                    </Typography>
                </Row>
                {PLACEHOLDER_LINE_WIDTHS.map((width) => (
                    <View key={width} style={[styles.placeholderLine, { width }]} />
                ))}
            </ScaledPage>
            {logoQuery.isError && <Banner tone="danger" message={t('logo.damaged')} />}
        </>
    );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
    frame: {
        overflow: 'hidden',
        borderRadius: radii.sm,
        backgroundColor: colors.paper,
        boxShadow: shadows.card,
    },
    page: {
        position: 'absolute',
        width: PAGE_WIDTH,
        padding: spacing.xl,
        transformOrigin: 'top left',
    },
    letterhead: {
        marginBottom: spacing.sm,
        paddingBottom: spacing.md,
        borderBottomWidth: 1,
        borderColor: colors.paperText,
    },
    address: { maxWidth: '45%' },
    placeholderLine: {
        height: spacing.sm,
        borderRadius: radii.full,
        backgroundColor: colors.paperText,
        opacity: 0.08,
    },
}));
