import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { Asset } from 'expo-asset';

import { documentFontFamilies } from '../../../designs/documentTheme';
import type { PageSetup } from '../documentServices';

const { sans, serif } = documentFontFamilies;

const FONT_FACES = [
    { assetId: DMSans_400Regular, family: sans, weight: 400, style: 'normal' },
    { assetId: DMSans_600SemiBold, family: sans, weight: 600, style: 'normal' },
    { assetId: InstrumentSerif_400Regular_Italic, family: serif, weight: 400, style: 'italic' },
];

/** The print web view cannot load local files, so each font is inlined as a data URI. */
export async function buildFontFaceRules(
    readBase64: (uri: string) => Promise<string>,
): Promise<string> {
    const rules = FONT_FACES.map(async ({ assetId, family, weight, style }) => {
        const asset = await Asset.fromModule(assetId).downloadAsync();
        const base64 = await readBase64(asset.localUri ?? asset.uri);
        return `@font-face {
            font-family: '${family}'; font-weight: ${weight}; font-style: ${style};
            src: url(data:font/ttf;base64,${base64});
        }`;
    });
    return (await Promise.all(rules)).join('');
}

export function buildPageRule({ margins: { top, right, bottom, left } }: PageSetup): string {
    return `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
}

export function insertStyleRules(html: string, rules: string): string {
    return html.replace('</head>', () => `<style>${rules}</style></head>`);
}
