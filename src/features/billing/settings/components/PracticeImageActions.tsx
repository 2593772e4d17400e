import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/ui/Button';
import { Row } from '../../../../components/ui/Flex';
import { useDataMutation } from '../../../../hooks/useDataMutation';
import { useDestructiveConfirmation } from '../../../../hooks/useDestructiveConfirmation';
import { replaceLogo, replaceSignature } from '../practiceImages';

const IMAGE_KINDS = {
    logo: { icon: 'image-outline', replaceImage: replaceLogo },
    signature: { icon: 'pencil-outline', replaceImage: replaceSignature },
} as const;

interface PracticeImageActionsProps {
    kind: keyof typeof IMAGE_KINDS;
    hasImage: boolean;
    isReplacing?: boolean;
    onReplace: () => void;
}

/** The buttons that add, replace and remove the logo or the signature. */
export function PracticeImageActions({
    kind,
    hasImage,
    isReplacing,
    onReplace,
}: PracticeImageActionsProps): ReactNode {
    const { t } = useTranslation(['billing', 'common']);
    const confirmAction = useDestructiveConfirmation();
    const { icon, replaceImage } = IMAGE_KINDS[kind];
    const removeMutation = useDataMutation((context) => replaceImage(context, null), {
        errorMessage: t('common:saveFailed'),
    });

    function confirmRemoval(): void {
        confirmAction({
            title: t(`${kind}.removeTitle`),
            message: t('settings.issuedUnchanged'),
            confirmLabel: t('common:remove'),
            onConfirm: () => removeMutation.mutate(),
        });
    }

    return (
        <Row gap="sm" justify="space-between" wraps>
            <Button
                variant="subtle"
                isCompact
                icon={icon}
                label={t(hasImage ? `${kind}.replace` : `${kind}.add`)}
                isLoading={isReplacing}
                onPress={onReplace}
            />
            {hasImage && (
                <Button
                    variant="dangerLink"
                    isCompact
                    label={t('common:remove')}
                    accessibilityLabel={t(`${kind}.remove`)}
                    onPress={confirmRemoval}
                />
            )}
        </Row>
    );
}
