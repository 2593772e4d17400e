import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';
import type { RomMovement } from '../measure';
import {
    JOINT_KEYS,
    listMovementOptions,
    type JointKey,
    type MovementOption,
} from '../measureCatalogue';
import { createRomItem, ROM_MODE_OPTIONS, type RomItem } from './romForm';
import { TypedMovementFields } from './TypedMovementFields';

interface MovementPickerProps {
    onAdd: (items: RomItem[]) => void;
}

interface MovementChipsProps {
    jointKey: JointKey;
    selection: readonly MovementOption[];
    onChange: (selection: MovementOption[]) => void;
}

function MovementChips({ jointKey, selection, onChange }: MovementChipsProps): ReactNode {
    const { t } = useTranslation('measures');
    return (
        <ChipGroup accessibilityLabel={t('rom.movement')}>
            {listMovementOptions(jointKey).map((option) => {
                const otherOptions = selection.filter(
                    ({ joint, movement }) => joint !== option.joint || movement !== option.movement,
                );
                const isSelected = otherOptions.length < selection.length;
                return (
                    <Chip
                        key={option.label}
                        role="checkbox"
                        label={option.label}
                        isSelected={isSelected}
                        onPress={() => onChange(isSelected ? otherOptions : [...selection, option])}
                    />
                );
            })}
        </ChipGroup>
    );
}

function MovementPicker({ onAdd }: MovementPickerProps): ReactNode {
    const { t } = useTranslation('measures', { keyPrefix: 'rom' });
    // Null selects a typed joint and movement.
    const [jointKey, setJointKey] = useState<JointKey | null>('cervical');
    const [selection, setSelection] = useState<MovementOption[]>([]);
    const [typedMovement, setTypedMovement] = useState({
        joint: '',
        movement: '',
        isMidline: false,
    });
    const [mode, setMode] = useState<RomMovement['mode']>('active');
    const [showsErrors, setShowsErrors] = useState(false);
    const joint = typedMovement.joint.trim();
    const movement = typedMovement.movement.trim();
    const hasTypedText = joint !== '' || movement !== '';
    useUnsavedInput(hasTypedText);

    const typedOption = { ...typedMovement, joint, movement, referenceDegrees: null };
    const options = hasTypedText ? [...selection, typedOption] : selection;

    function addOptions(): void {
        if (options.every((option) => option.joint !== '' && option.movement !== '')) {
            onAdd(options.map((option) => createRomItem({ ...option, mode }, option.isMidline)));
        } else {
            setJointKey(null);
            setShowsErrors(true);
        }
    }

    return (
        <>
            <ChipGroup role="radiogroup" accessibilityLabel={t('joint')}>
                {[...JOINT_KEYS, null].map((key) => (
                    <Chip
                        key={String(key)}
                        role="radio"
                        label={key === null ? t('otherJoint') : t(`joints.${key}`)}
                        isSelected={key === jointKey}
                        onPress={() => setJointKey(key)}
                    />
                ))}
            </ChipGroup>
            <Card label={t('movement')}>
                {jointKey === null ? (
                    <TypedMovementFields
                        value={typedMovement}
                        showsErrors={showsErrors}
                        onChange={setTypedMovement}
                    />
                ) : (
                    <MovementChips
                        jointKey={jointKey}
                        selection={selection}
                        onChange={setSelection}
                    />
                )}
            </Card>
            <SegmentedControl
                accessibilityLabel={t('mode')}
                options={ROM_MODE_OPTIONS}
                value={mode}
                onChange={setMode}
            />
            <Button
                label={t('addSelection', { count: options.length })}
                isDisabled={options.length === 0}
                onPress={addOptions}
            />
        </>
    );
}

export function MovementSheet({
    onAdd,
    onClose,
}: MovementPickerProps & { onClose: () => void }): ReactNode {
    const { t } = useTranslation('measures');
    return (
        <Sheet title={t('rom.add')} onClose={onClose}>
            <MovementPicker onAdd={onAdd} />
        </Sheet>
    );
}
