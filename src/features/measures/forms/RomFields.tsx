import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { getMovementKey } from '../observations';
import { ItemList } from './ItemList';
import type { MeasureFieldsProps } from './measureForm';
import { MovementCard } from './MovementCard';
import { MovementSheet } from './MovementSheet';
import type { RomItem } from './romForm';

export function RomFields({ form, earlierData }: MeasureFieldsProps<'ROM'>): ReactNode {
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
    const [isSheetOpen, setIsSheetOpen] = useState(fields.length === 0);
    const earlierRows = earlierData.flatMap((data) => data.rows);

    function addItems(items: RomItem[]): void {
        const listedKeys = form.getValues('items').map(getMovementKey);
        const newItems = items.filter((item) => !listedKeys.includes(getMovementKey(item)));
        append(newItems, { shouldFocus: false });
        setIsSheetOpen(false);
    }

    return (
        <>
            <ItemList type="ROM" onAdd={() => setIsSheetOpen(true)}>
                {fields.map((item, itemIndex) => (
                    <MovementCard
                        key={item.id}
                        form={form}
                        item={item}
                        itemIndex={itemIndex}
                        isLast={itemIndex === fields.length - 1}
                        earlierRows={earlierRows}
                        onRemove={() => remove(itemIndex)}
                    />
                ))}
            </ItemList>
            {isSheetOpen && (
                <MovementSheet onAdd={addItems} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
