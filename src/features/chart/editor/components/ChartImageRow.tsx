import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '../../../../../designs/tokens';
import { ListRow } from '../../../../components/ui/ListRow';
import { OverflowMenu } from '../../../../components/ui/OverflowMenu';
import { useToast } from '../../../../components/ui/overlayContexts';
import { createStyleHook } from '../../../../components/ui/useTheme';
import { useDataMutation } from '../../../../hooks/useDataMutation';
import { useDestructiveConfirmation } from '../../../../hooks/useDestructiveConfirmation';
import { deleteChartImage, renameChartImage, type ChartImage } from '../../chartImageRepository';
import { filterSurfaceMarks } from '../../chartMark';
import { getImageSurface } from '../../chartSurface';
import { ChartTextSheet } from '../../components/ChartTextSheet';
import { SurfacePreview } from '../../components/SurfacePreview';
import type { ChartEditorState } from '../useChartEditor';

interface ChartImageRowProps {
    editor: ChartEditorState;
    image: ChartImage;
}

export function ChartImageRow({ editor, image }: ChartImageRowProps): ReactNode {
    const { t } = useTranslation(['chart', 'common']);
    const styles = useStyles();
    const showToast = useToast();
    const confirmAction = useDestructiveConfirmation();
    const [isRenaming, setIsRenaming] = useState(false);
    const { id, name } = image;
    const surface = getImageSurface(image);
    const marks = filterSurfaceMarks(editor.marks, surface);
    const scope = t(image.clientId === null ? 'images.template' : 'images.clientOnly');
    const otherNames = editor.images.filter((other) => other.id !== id).map((other) => other.name);

    const errorMessage = t('common:saveFailed');
    const renameMutation = useDataMutation(renameChartImage, {
        errorMessage,
        onSuccess: () => setIsRenaming(false),
    });
    // Undo must not restore marks on an image that no longer exists.
    const deleteMutation = useDataMutation(deleteChartImage, {
        errorMessage,
        onSuccess: editor.history.clearHistory,
    });

    function confirmDeletion(): void {
        // The repository checks stored marks only, and these may be unsaved.
        if (marks.length > 0) {
            showToast({ message: t('images.inUse'), tone: 'error' });
            return;
        }
        confirmAction({
            title: t('images.deleteTitle', { name }),
            message: t('images.deleteMessage'),
            confirmLabel: t('common:delete'),
            onConfirm: () => deleteMutation.mutate(image),
        });
    }

    return (
        <>
            <ListRow
                title={name}
                subtitle={
                    marks.length > 0
                        ? `${t('markCount', { count: marks.length })} · ${scope}`
                        : scope
                }
                onPress={() => editor.selectSurface(surface)}
                leading={
                    <SurfacePreview
                        surface={{ ...surface, marks }}
                        display="thumbnail"
                        style={styles.thumbnail}
                    />
                }
                trailing={
                    <OverflowMenu
                        variant="plain"
                        title={name}
                        accessibilityLabel={t('images.actions', { name })}
                        actions={[
                            {
                                icon: 'create-outline',
                                label: t('images.rename'),
                                onPress: () => setIsRenaming(true),
                            },
                            {
                                icon: 'trash-outline',
                                label: t('common:delete'),
                                isDestructive: true,
                                onPress: confirmDeletion,
                            },
                        ]}
                    />
                }
            />
            {isRenaming && (
                <ChartTextSheet
                    title={t('images.rename')}
                    fieldLabel={t('images.name')}
                    initialText={name}
                    requiredMessage={t('images.nameRequired')}
                    duplicates={{ texts: otherNames, message: t('images.duplicateName') }}
                    submitLabel={t('common:save')}
                    isSubmitting={renameMutation.isPending}
                    onSubmit={(newName) => renameMutation.mutate({ id, name: newName })}
                    onClose={() => setIsRenaming(false)}
                />
            )}
        </>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    thumbnail: { width: 56, height: 56, borderRadius: radii.sm, backgroundColor: colors.paper },
}));
