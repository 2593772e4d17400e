import type { ReactNode } from 'react';

import type { LabelledAction } from './Banner';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface SheetAction extends LabelledAction {
    icon: IconName;
    description?: string;
    isDestructive?: boolean;
}

interface ActionRowProps {
    action: SheetAction;
    /** Closes the enclosing sheet before `action` runs. */
    onClose: () => void;
}

export function ActionRow({ action, onClose }: ActionRowProps): ReactNode {
    return (
        <ListRow
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            trailingIcon={null}
            isDestructive={action.isDestructive}
            onPress={() => {
                onClose();
                action.onPress();
            }}
        />
    );
}

interface ActionSheetProps {
    title: string;
    actions: readonly SheetAction[];
    /** Also called before the selected action runs. */
    onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
    return (
        <Sheet title={title} onClose={onClose}>
            <RowGroup>
                {actions.map((action) => (
                    <ActionRow key={action.label} action={action} onClose={onClose} />
                ))}
            </RowGroup>
        </Sheet>
    );
}
