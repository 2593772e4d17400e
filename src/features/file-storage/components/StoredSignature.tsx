import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { RetryBanner } from '../../../components/ui/RetryBanner';
import { useTheme } from '../../../components/ui/useTheme';
import { useDataContext } from '../../../hooks/useDataContext';
import { getErrorMessage } from '../../../utils/errorMessage';
import { readStoredFile } from '../storedFiles';

const SIGNATURE_HEIGHT = 80;

interface StoredSignatureProps {
    /** A stored file whose content came from `encodeSignature`. */
    fileId: string;
    accessibilityLabel: string;
}

export function StoredSignature({ fileId, accessibilityLabel }: StoredSignatureProps): ReactNode {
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
        <View
            accessible
            role="img"
            aria-label={accessibilityLabel}
            style={{ height: SIGNATURE_HEIGHT }}
        >
            {svg !== undefined && (
                <SvgXml
                    xml={svg}
                    width="100%"
                    height={SIGNATURE_HEIGHT}
                    color={colors.text}
                    preserveAspectRatio="xMinYMid meet"
                />
            )}
        </View>
    );
}
