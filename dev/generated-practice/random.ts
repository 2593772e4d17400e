import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
    /** Both bounds are inclusive. */
    generateInteger: (min: number, max: number) => number;
    generateFraction: () => number;
    generateBoolean: (probability: number) => boolean;
    generateUuid: () => string;
    selectItem: <Item>(items: readonly Item[]) => Item;
    /** From one to `maxCount` distinct items. */
    selectItems: <Item>(items: readonly Item[], maxCount: number) => Item[];
}

export function createRandom(seed: number): Random {
    const generator = mersenne(seed);

    function generateInteger(min: number, max: number): number {
        return uniformInt(generator, min, max);
    }

    function generateHex(digitCount: number): string {
        return generateInteger(0, 16 ** digitCount - 1)
            .toString(16)
            .padStart(digitCount, '0');
    }

    function selectItem<Item>(items: readonly Item[]): Item {
        return items[generateInteger(0, items.length - 1)] as Item;
    }

    return {
        generateInteger,
        generateFraction: () => uniformFloat32(generator),
        generateBoolean: (probability) => uniformFloat32(generator) < probability,
        generateUuid: () => [8, 4, 4, 4, 12].map(generateHex).join('-'),
        selectItem,
        selectItems(items, maxCount) {
            const length = generateInteger(1, maxCount);
            return [...new Set(Array.from({ length }, () => selectItem(items)))];
        },
    };
}
