import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '../../../../../designs/tokens';
import { ActionSheet } from '../../../../components/ui/ActionSheet';
import { Button } from '../../../../components/ui/Button';
import { createStyleHook } from '../../../../components/ui/useTheme';
import { useDataMutation } from '../../../../hooks/useDataMutation';
import type { EncodedImage, ImageSource } from '../../../../services/media';
import { toDataUri } from '../../../file-storage/storedFiles';
import { useImagePicker } from '../../../file-storage/useImagePicker';
import { createChartImage, type ChartImage } from '../../chartImageRepository';
import { ChartTextSheet } from '../../components/ChartTextSheet';
import { encodeChartImage } from '../../encodeChartImage';

export interface ImagePickerProps {
    clientId: string;
    /** Stores unsaved work, because Android can destroy the activity behind the camera. */
    onBeforePickImage?: () => Promise<unknown>;
}

interface AddImageButtonProps extends ImagePickerProps {
    existingNames: string[];
    onAdd: (image: ChartImage) => void;
}

export function AddImageButton({
    clientId,
    onBeforePickImage,
    existingNames,
    onAdd,
}: AddImageButtonProps): ReactNode {
    const { t } = useTranslation(['chart', 'files', 'common']);
    const styles = useStyles();
    const pickImages = useImagePicker();
    const [isChoosingSource, setIsChoosingSource] = useState(false);
    const [content, setContent] = useState<EncodedImage | null>(null);
    const previewSource = useMemo(() => content && { uri: toDataUri(content) }, [content]);
    const errorMessage = t('images.addFailed');

    const pickMutation = useDataMutation(
        async ({ services }, source: ImageSource) => {
            await onBeforePickImage?.();
            const [uri] = await pickImages({ source, allowsMultiple: false });
            return uri === undefined ? null : encodeChartImage(services, uri);
        },
        { errorMessage, onSuccess: (image) => setContent(image) },
    );
    const createMutation = useDataMutation(createChartImage, {
        errorMessage,
        onSuccess(image) {
            setContent(null);
            onAdd(image);
        },
    });

    return (
        <>
            <Button
                variant="raised"
                icon="add"
                label={t('images.add')}
                isLoading={pickMutation.isPending}
                onPress={() => setIsChoosingSource(true)}
            />
            {isChoosingSource && (
                <ActionSheet
                    title={t('images.add')}
                    actions={[
                        {
                            icon: 'camera-outline',
                            label: t('files:takePhoto'),
                            onPress: () => pickMutation.mutate('camera'),
                        },
                        {
                            icon: 'images-outline',
                            label: t('files:chooseFromLibrary'),
                            onPress: () => pickMutation.mutate('library'),
                        },
                    ]}
                    onClose={() => setIsChoosingSource(false)}
                />
            )}
            {content && (
                <ChartTextSheet
                    title={t('images.addTitle')}
                    fieldLabel={t('images.name')}
                    hint={t('images.nameHint')}
                    requiredMessage={t('images.nameRequired')}
                    duplicates={{ texts: existingNames, message: t('images.duplicateName') }}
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
                    onClose={() => setContent(null)}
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
