import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataMutation } from '../../../hooks/useDataMutation';
import type { EncodedImage, ImageSource } from '../../../services/media';
import { useImagePicker } from '../../file-storage/useImagePicker';
import { encodeChartImage } from '../encodeChartImage';

export interface ChartImagePicker {
    isChoosingSource: boolean;
    setIsChoosingSource: (isChoosingSource: boolean) => void;
    isPicking: boolean;
    pickImage: (source: ImageSource) => void;
    /** Encoded, and not yet stored. */
    pickedImage: EncodedImage | null;
    clearPickedImage: () => void;
}

export function useChartImagePicker(onBeforePick?: () => Promise<unknown>): ChartImagePicker {
    const { t } = useTranslation('chart');
    const pickImages = useImagePicker();
    const [isChoosingSource, setIsChoosingSource] = useState(false);
    const [pickedImage, setPickedImage] = useState<EncodedImage | null>(null);

    const pickMutation = useDataMutation(
        async ({ services }, source: ImageSource) => {
            await onBeforePick?.();
            const [uri] = await pickImages({ source, allowsMultiple: false });
            return uri === undefined ? null : encodeChartImage(services, uri);
        },
        { errorMessage: t('images.addFailed'), onSuccess: (image) => setPickedImage(image) },
    );

    return {
        isChoosingSource,
        setIsChoosingSource,
        isPicking: pickMutation.isPending,
        pickImage: pickMutation.mutate,
        pickedImage,
        clearPickedImage: () => setPickedImage(null),
    };
}
