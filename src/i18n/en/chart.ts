const COMMON_SYMBOL_NAMES = {
    circledCross: 'Trigger point',
    parallelLines: 'Tension',
    cross: 'Adhesion',
    circle: 'Pain',
    waves: 'Spasm',
    dot: 'Tender point',
    asterisk: 'Inflammation',
    zigzag: 'Numbness',
    slantedLine: 'Elevation',
    curvedArrow: 'Rotation',
    inwardArrows: 'Shortened',
    outwardArrows: 'Lengthened',
} as const;

export const chart = {
    regionName: {
        left: 'left {{name}}',
        right: 'right {{name}}',
        midline: '{{name}}',
        bilateral: 'bilateral {{name}}',
    },
    compose: {
        areas: 'Areas',
        techniques: 'Techniques',
        markedOnImage: 'as marked on “{{name}}”',
        markedOnView: {
            front: 'as marked on the front view',
            back: 'as marked on the back view',
            spine: 'as marked on the spine view',
            face: 'as marked on the face view',
        },
    },
    images: {
        inUse: 'A note has marks on this image, so it can’t be deleted.',
    },
    defaultSymbols: {
        massage: COMMON_SYMBOL_NAMES,
        physio: {
            ...COMMON_SYMBOL_NAMES,
            parallelLines: 'Tightness',
            dot: 'Tenderness',
            asterisk: 'Swelling',
            inwardArrows: 'Hypomobility',
            outwardArrows: 'Hypermobility',
        },
        chiro: {
            ...COMMON_SYMBOL_NAMES,
            parallelLines: 'Hypertonicity',
            cross: 'Subluxation',
            dot: 'Tenderness',
            inwardArrows: 'Restriction',
            outwardArrows: 'Hypermobility',
        },
        acupuncture: {
            ...COMMON_SYMBOL_NAMES,
            cross: 'Ashi point',
            dot: 'Needle',
            asterisk: 'Moxa',
            slantedLine: 'Gua sha',
            curvedArrow: 'Cupping',
            inwardArrows: 'Tonified',
            outwardArrows: 'Dispersed',
        },
    },
    defaultLabels: {
        massage: ['Referred pain', 'Bruise', 'Scar', 'Avoided'],
        physio: ['Radiating pain', 'Weakness', 'Pins and needles', 'Scar', 'Taped'],
        chiro: ['Adjusted', 'Radiating pain', 'Not adjusted', 'Scar'],
        acupuncture: ['De qi', 'E-stim', 'Ear seed', 'Bruise'],
    },
} as const;
