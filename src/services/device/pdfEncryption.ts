import {
    PDFArray,
    PDFCatalog,
    PDFDict,
    PDFDocument,
    PDFHexString,
    PDFPageLeaf,
    PDFPageTree,
    PDFStream,
    PDFString,
    type PDFContext,
    type PDFObject,
} from '@cantoo/pdf-lib';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

const OWNER_PASSWORD_BYTE_COUNT = 32;

/** pdf-lib writes dictionaries of these classes, and those of streams, outside object streams. */
const UNCOMPRESSED_DICTIONARY_CLASSES = [PDFCatalog, PDFPageTree, PDFPageLeaf];

function replaceStringsWithReferences(context: PDFContext, object: PDFObject): PDFObject {
    if (object instanceof PDFString || object instanceof PDFHexString) {
        return context.register(object);
    }
    if (object instanceof PDFDict) {
        for (const [key, value] of object.entries()) {
            object.set(key, replaceStringsWithReferences(context, value));
        }
    } else if (object instanceof PDFArray) {
        for (const [index, value] of object.asArray().entries()) {
            object.set(index, replaceStringsWithReferences(context, value));
        }
    }
    return object;
}

/**
 * pdf-lib encrypts streams only. A string outside an object stream, such as an annotation or an
 * image palette of an attached PDF, would stay in plaintext and be corrupted on decryption.
 */
function moveStringsToObjectStreams(context: PDFContext): void {
    for (const [, object] of context.enumerateIndirectObjects()) {
        if (object instanceof PDFStream) {
            replaceStringsWithReferences(context, object.dict);
        } else if (UNCOMPRESSED_DICTIONARY_CLASSES.some((type) => object instanceof type)) {
            replaceStringsWithReferences(context, object);
        }
    }
}

export async function encryptPdf(bytes: Uint8Array, password: string): Promise<Uint8Array> {
    const document = await PDFDocument.load(bytes, { updateMetadata: false });
    moveStringsToObjectStreams(document.context);
    document.encrypt({
        algorithm: 'AES-256',
        // ISO 32000-2 readers apply NFKC to the password that the recipient types.
        userPassword: password.normalize('NFKC'),
        // With an empty owner password the file would open without a prompt.
        ownerPassword: bytesToHex(randomBytes(OWNER_PASSWORD_BYTE_COUNT)),
        permissions: { printing: 'highResolution', copying: true, contentAccessibility: true },
    });
    return document.save({ useObjectStreams: true });
}
