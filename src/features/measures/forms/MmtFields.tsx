import { Fragment, useState, type ReactNode } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';

import { Separator } from '../../../components/ui/Separator';
import { normalizeSearchText } from '../../../utils/searchText';
import { GradeField } from './GradeField';
import { ItemCard } from './ItemCard';
import { ItemList } from './ItemList';
import type { MeasureFieldsProps } from './measureForm';
import { createMmtItem } from './mmtForm';
import { MuscleSheet } from './MuscleSheet';

function isSameMuscle(firstName: string, secondName: string): boolean {
    return normalizeSearchText(firstName) === normalizeSearchText(secondName);
}

export function MmtFields({ form, earlierData }: MeasureFieldsProps<'MMT'>): ReactNode {
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
    const [isSheetOpen, setIsSheetOpen] = useState(fields.length === 0);
    const earlierRows = earlierData.flatMap((data) => data.rows);

    function addMuscle(muscle: string, isMidline: boolean): void {
        if (!form.getValues('items').some((item) => isSameMuscle(item.muscle, muscle))) {
            append(createMmtItem(muscle, isMidline), { shouldFocus: false });
        }
        setIsSheetOpen(false);
    }

    return (
        <>
            <ItemList type="MMT" onAdd={() => setIsSheetOpen(true)}>
                {fields.map(({ id, muscle, inputs }, itemIndex) => (
                    <ItemCard key={id} title={muscle} onRemove={() => remove(itemIndex)}>
                        {inputs.map(({ side }, inputIndex) => (
                            <Fragment key={inputIndex}>
                                <Separator />
                                <Controller
                                    control={form.control}
                                    name={`items.${itemIndex}.inputs.${inputIndex}`}
                                    render={({ field: { value, onChange } }) => (
                                        <GradeField
                                            muscle={muscle}
                                            earlierRow={earlierRows.findLast(
                                                (row) =>
                                                    row.side === side &&
                                                    isSameMuscle(row.muscle, muscle),
                                            )}
                                            value={value}
                                            onChange={onChange}
                                        />
                                    )}
                                />
                            </Fragment>
                        ))}
                    </ItemCard>
                ))}
            </ItemList>
            {isSheetOpen && <MuscleSheet onAdd={addMuscle} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}
