import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { layout, spacing } from '../../../../designs/tokens';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { InputField } from '../../../components/ui/InputField';
import { Sheet } from '../../../components/ui/Sheet';
import { Touchable } from '../../../components/ui/Touchable';
import { Typography } from '../../../components/ui/Typography';
import { useDataMutation } from '../../../hooks/useDataMutation';
import { useUnsavedInput } from '../../../hooks/useUnsavedInput';
import type { Attachment } from '../attachment';
import { updateAttachmentCaption } from '../attachmentRepository';

interface CaptionFormProps {
    attachment: Attachment;
    onSaved: () => void;
}

function CaptionForm({ attachment, onSaved }: CaptionFormProps): ReactNode {
    const { t } = useTranslation('attachments', { keyPrefix: 'caption' });
    const [caption, setCaption] = useState(attachment.caption);
    useUnsavedInput(caption !== attachment.caption);
    const saveMutation = useDataMutation(
        (context) => updateAttachmentCaption(context, attachment.id, caption),
        { errorMessage: t('saveFailed'), onSuccess: onSaved },
    );
    return (
        <>
            <InputField multiline label={t('label')} value={caption} onChangeText={setCaption} />
            <Button
                label={t('save')}
                isLoading={saveMutation.isPending}
                onPress={saveMutation.mutate}
            />
        </>
    );
}

/** The caption of an attachment. Pressing it opens a sheet that edits it. */
export function CaptionRow({ attachment }: { attachment: Attachment }): ReactNode {
    const { t } = useTranslation('attachments', { keyPrefix: 'caption' });
    const [isEditing, setIsEditing] = useState(false);
    const hasCaption = attachment.caption !== '';
    const actionLabel = t(hasCaption ? 'edit' : 'add');
    return (
        <>
            <Touchable
                aria-label={hasCaption ? `${actionLabel}, ${attachment.caption}` : actionLabel}
                onPress={() => setIsEditing(true)}
                style={styles.row}
            >
                <Typography
                    variant="bodyMedium"
                    color={hasCaption ? 'text' : 'textSecondary'}
                    numberOfLines={2}
                >
                    {hasCaption ? attachment.caption : actionLabel}
                </Typography>
                <Icon name="create-outline" color="accentText" />
            </Touchable>
            {isEditing && (
                <Sheet title={actionLabel} onClose={() => setIsEditing(false)}>
                    <CaptionForm attachment={attachment} onSaved={() => setIsEditing(false)} />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        flexShrink: 1,
        minHeight: layout.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
    },
});
