import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '../../../../../designs/tokens';
import { ActionSheet } from '../../../../components/ui/ActionSheet';
import { createStyleHook } from '../../../../components/ui/useTheme';
import { useDataMutation } from '../../../../hooks/useDataMutation';
import { toDataUri } from '../../../file-storage/storedFiles';
import { createChartImage } from '../../chartImageRepository';
import { getImageSurface } from '../../chartSurface';
import { ChartTextSheet } from '../../components/ChartTextSheet';
import type { ChartEditorState } from '../useChartEditor';
import type { ChartImagePicker } from '../useChartImagePicker';

interface NewImageSheetsProps {
    clientId: string;
    editor: ChartEditorState;
    picker: ChartImagePicker;
}

/** Asks for the source of a custom chart image, and then for its name. */
export function NewImageSheets({ clientId, editor, picker }: NewImageSheetsProps): ReactNode {
    const { t } = useTranslation(['chart', 'files', 'common']);
    const styles = useStyles();
    const content = picker.pickedImage;
    const previewSource = useMemo(() => content && { uri: toDataUri(content) }, [content]);

    const createMutation = useDataMutation(createChartImage, {
        errorMessage: t('images.addFailed'),
        onSuccess(image) {
            picker.clearPickedImage();
            editor.selectSurface(getImageSurface(image));
        },
    });

    return (
        <>
            {picker.isChoosingSource && (
                <ActionSheet
                    title={t('images.add')}
                    actions={[
                        {
                            icon: 'camera-outline',
                            label: t('files:takePhoto'),
                            onPress: () => picker.pickImage('camera'),
                        },
                        {
                            icon: 'images-outline',
                            label: t('files:chooseFromLibrary'),
                            onPress: () => picker.pickImage('library'),
                        },
                    ]}
                    onClose={() => picker.setIsChoosingSource(false)}
                />
            )}
            {content && (
                <ChartTextSheet
                    title={t('images.addTitle')}
                    fieldLabel={t('images.name')}
                    hint={t('images.nameHint')}
                    requiredMessage={t('images.nameRequired')}
                    duplicates={{
                        texts: editor.images.map(({ name }) => name),
                        message: t('images.duplicateName'),
                    }}
                    option={{
                        title: t('images.templateOption'),
                        subtitle: t('images.templateDescription'),
                    }}
                    submitLabel={t('common:save')}
                    isSubmitting={createMutation.isPending}
                    hasUnsavedContent
                    onSubmit={(name, isTemplate) =>
                        createMutation.mutate({
                            name,
                            content,
                            clientId: isTemplate ? null : clientId,
                        })
                    }
                    onClose={picker.clearPickedImage}
                >
                    <Image
                        accessibilityLabel=""
                        source={previewSource}
                        cachePolicy="none"
                        contentFit="contain"
                        style={styles.preview}
                    />
                </ChartTextSheet>
            )}
        </>
    );
}

const useStyles = createStyleHook(({ colors }) => ({
    preview: { height: 96, borderRadius: radii.md, backgroundColor: colors.paper },
}));
