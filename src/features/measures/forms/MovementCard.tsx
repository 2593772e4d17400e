import type { ReactNode } from 'react';
import { useController, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FieldError } from '../../../components/ui/FieldFrame';
import { Column, Row } from '../../../components/ui/Flex';
import { useFontScale } from '../../../components/ui/fontScale';
import { FormInput } from '../../../components/ui/FormInput';
import { SelectField } from '../../../components/ui/SelectField';
import type { RomRow, Side } from '../measure';
import {
    formatMeasureValue,
    formatMovementName,
    formatMovementTitle,
    formatReference,
    formatSide,
    formatSidedName,
} from '../measureFormatting';
import { getMovementKey } from '../observations';
import { EarlierValue } from './EarlierValue';
import { ItemCard } from './ItemCard';
import type { MeasureFormProps } from './measureForm';
import { ROM_MODE_OPTIONS, type RomFormValues, type RomItem } from './romForm';

const MIN_INPUT_WIDTH = 60;
/** The iOS number pads have no minus key. */
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface MovementCardProps extends MeasureFormProps<'ROM'> {
    item: RomItem;
    itemIndex: number;
    isLast: boolean;
    earlierRows: readonly RomRow[];
    onRemove: () => void;
}

export function MovementCard({
    form,
    item,
    itemIndex,
    isLast,
    earlierRows,
    onRemove,
}: MovementCardProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'rom' });
    const {
        field: { value: mode, onChange: setMode },
        fieldState: { error: modeError },
    } = useController({ control: form.control, name: `items.${itemIndex}.mode` });
    const minWidth = MIN_INPUT_WIDTH * useFontScale();
    const movement = { ...item, mode };
    const movementKey = getMovementKey(movement);

    function formatEarlierValue(side: Side): string | undefined {
        const earlierRow = earlierRows.findLast(
            (row) => row.side === side && getMovementKey(row) === movementKey,
        );
        return earlierRow && formatMeasureValue('ROM', earlierRow.degrees);
    }

    function getNextFieldName(inputIndex: number): FieldPath<RomFormValues> | undefined {
        if (inputIndex + 1 < item.inputs.length) {
            return `items.${itemIndex}.inputs.${inputIndex + 1}.text`;
        }
        return isLast ? undefined : `items.${itemIndex + 1}.inputs.0.text`;
    }

    return (
        <ItemCard
            title={formatMovementName(item)}
            subtitle={formatReference(item)}
            onRemove={onRemove}
        >
            <Row gap="sm" align="flex-start" wraps>
                {item.inputs.map(({ side }, inputIndex) => (
                    <Column
                        key={inputIndex}
                        gap="xs"
                        style={{ flexGrow: 1, flexBasis: minWidth, minWidth }}
                    >
                        <FormInput
                            form={form}
                            name={`items.${itemIndex}.inputs.${inputIndex}.text`}
                            nextName={getNextFieldName(inputIndex)}
                            label={
                                side === null
                                    ? t('degrees')
                                    : t('sideDegrees', { side: formatSide(side) })
                            }
                            accessibilityLabel={formatSidedName(
                                formatMovementTitle(movement),
                                side,
                            )}
                            keyboardType={SIGNED_NUMBER_KEYBOARD}
                            autoCorrect={false}
                        />
                        <EarlierValue value={formatEarlierValue(side)} />
                    </Column>
                ))}
                <SelectField
                    label={t('mode')}
                    options={ROM_MODE_OPTIONS}
                    value={mode}
                    onChange={setMode}
                />
            </Row>
            {modeError?.message !== undefined && <FieldError message={modeError.message} />}
        </ItemCard>
    );
}
