import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, useFieldBoxStyles, type FieldFrameProps } from './FieldFrame';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PickerFieldProps extends FieldFrameProps {
    valueText: string | undefined;
    onPress: () => void;
    icon?: IconName;
}

/** A form field that opens a picker. Its accessible name is "label, value". */
export function PickerField({
    valueText,
    onPress,
    icon = 'chevron-down',
    ...frameProps
}: PickerFieldProps): ReactNode {
    const { t } = useTranslation();
    const boxStyles = useFieldBoxStyles();
    const text = valueText ?? t('select');
    return (
        <FieldFrame {...frameProps}>
            <Touchable
                aria-label={`${frameProps.label}, ${text}`}
                onPress={onPress}
                style={[boxStyles.box, frameProps.error !== undefined && boxStyles.invalid]}
            >
                <Row justify="space-between" gap="sm">
                    <Typography color={valueText === undefined ? 'placeholderText' : 'text'}>
                        {text}
                    </Typography>
                    <Icon name={icon} color="textSecondary" />
                </Row>
            </Touchable>
        </FieldFrame>
    );
}
