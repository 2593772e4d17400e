import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../src/components/ui/IconButton';

export function ExitButton({ onPress }: { onPress: () => void }): ReactNode {
    const { t } = useTranslation('kiosk');
    return (
        <IconButton
            icon="lock-closed-outline"
            accessibilityLabel={t('exit.button')}
            onPress={onPress}
        />
    );
}
