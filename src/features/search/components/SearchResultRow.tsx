import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../../../designs/tokens';
import { Column, Row } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { InitialsAvatar } from '../../../components/ui/InitialsAvatar';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { createStyleHook } from '../../../components/ui/useTheme';
import { useToday } from '../../../hooks/useCurrentTime';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { joinDetails } from '../../../utils/text';
import type { SearchResult } from '../searchResult';
import type { TextSegment } from '../snippet';

function Snippet({ segments }: { segments: TextSegment[] }): ReactNode {
    const styles = useStyles();
    return (
        <Typography variant="caption" color="textSecondary" numberOfLines={2}>
            {segments.map(({ text, isMatch }, index) =>
                isMatch ? (
                    <Typography
                        key={index}
                        variant="captionStrong"
                        color="accentText"
                        style={styles.match}
                    >
                        {text}
                    </Typography>
                ) : (
                    text
                ),
            )}
        </Typography>
    );
}

interface SearchResultRowProps {
    result: SearchResult;
    showsAvatar: boolean;
    onPress: () => void;
}

export function SearchResultRow({ result, showsAvatar, onPress }: SearchResultRowProps): ReactNode {
    const { t } = useTranslation('search');
    const styles = useStyles();
    const formatter = useDateFormatter();
    const today = useToday();
    const { clientName, date, status, snippet } = result;
    const details = joinDetails([
        status && t(`statuses.${status}`),
        date && formatter.formatCompactDate(date, today),
    ]);
    const snippetText = snippet.map((segment) => segment.text).join('');

    return (
        <Touchable
            aria-label={[clientName, details, snippetText].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.row}
        >
            {showsAvatar && <InitialsAvatar name={clientName} />}
            <Column flex={1}>
                <Row justify="space-between" wraps>
                    <Typography variant="bodyStrong">{clientName}</Typography>
                    <Typography variant="caption" color="textSecondary">
                        {details}
                    </Typography>
                </Row>
                {snippet.length > 0 && <Snippet segments={snippet} />}
            </Column>
            <Icon name="chevron-forward" color="textSecondary" size="sm" />
        </Touchable>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    match: { backgroundColor: colors.accentSurface },
}));
