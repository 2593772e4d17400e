export type ImageSource = 'camera' | 'library';

export type ImagePickResult =
    { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

/** Picked files are plaintext copies that the caller must delete. */
export interface ImagePicker {
    pickImages(options: { source: ImageSource; allowsMultiple: boolean }): Promise<ImagePickResult>;
    /** Returns, once, the result of a pick during which Android destroyed the activity. */
    getPendingImageUris(): Promise<string[]>;
}

export interface ImageEncodingOptions {
    /** Upper bound for width and height, in pixels. Smaller images are not enlarged. */
    maxDimension: number;
    mimeType: 'image/jpeg' | 'image/png';
}

export interface EncodedImage {
    bytes: Uint8Array;
    mimeType: ImageEncodingOptions['mimeType'];
    width: number;
    height: number;
}

export interface ImageEncoder {
    /** Re-encodes from pixels: upright, without metadata. Rejects if `uri` is not an image. */
    encodeImage(uri: string, options: ImageEncodingOptions): Promise<EncodedImage>;
}

export interface PickedDocument {
    /** A copy that the caller must delete. */
    uri: string;
    fileName: string;
}

export interface DocumentPicker {
    /** Resolves to null on cancellation. */
    pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
}

export interface ShareSheet {
    /** Resolves on cancellation too. On Android the target may read `uri` after it resolves. */
    shareFile(uri: string, mimeType: string): Promise<void>;
}
