import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { ColorName } from '../../../../designs/theme';
import { RetryBanner } from '../../../components/ui/RetryBanner';
import { useTheme } from '../../../components/ui/useTheme';
import { useDataContext } from '../../../hooks/useDataContext';
import { getErrorMessage } from '../../../utils/errorMessage';
import { readStoredFile } from '../storedFiles';

interface StoredSignatureProps {
    /** A stored file whose content came from `encodeSignature`. */
    fileId: string;
    accessibilityLabel: string;
    height?: number;
    color?: ColorName;
}

export function StoredSignature({
    fileId,
    accessibilityLabel,
    height = 80,
    color = 'text',
}: StoredSignatureProps): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const context = useDataContext();
    const {
        data: svg,
        error,
        refetch,
    } = useQuery({
        queryKey: ['storedSignature', fileId],
        queryFn: async () =>
            new TextDecoder().decode((await readStoredFile(context, fileId)).bytes),
        staleTime: 'static',
    });

    if (error !== null) {
        return (
            <RetryBanner
                message={getErrorMessage(error, t('loadFailedTitle'))}
                onRetry={() => void refetch()}
            />
        );
    }
    return (
        <View accessible role="img" aria-label={accessibilityLabel} style={{ height }}>
            {svg !== undefined && (
                <SvgXml
                    xml={svg}
                    width="100%"
                    height={height}
                    color={colors[color]}
                    preserveAspectRatio="xMinYMid meet"
                />
            )}
        </View>
    );
}
