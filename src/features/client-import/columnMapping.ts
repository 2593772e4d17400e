import { normalizeSearchText } from '../../utils/searchText';

/** Patterns for the result of `normalizeHeader`, in order of preference. */
const HEADER_PATTERNS = {
    firstName: [/^(legal)?(first|given|fore|f)names?$/, /^first$/],
    lastName: [/^(legal)?(last|family|sur|l)name$/, /^last$/],
    fullName: [/^(full|legal)name$/, /^names?$/, /^(client|patient|customer)$/],
    dob: [/^(dateofbirth|birthdate|dob|birthday|born)$/],
    phone: [
        /^(phone)?(mobile|cell)(phone)?(number|no)?$/,
        /^(primary|main|contact)?(phone|telephone|tel)(numbers?|no)?$|^contact(number|no)$/,
        /^phone(number)?\d(value)?$/,
        /^home(phone|number)(number)?$|^phonehome$|^landline$/,
        /^(work|business|other|alternate)(phone|number)(number)?$|^phonework$/,
        /^(day|night|evening)(phone)?$/,
    ],
    email: [/^(primary|contact)?email(address)?$/, /^email\d(value|address)?$/],
    address: [
        /^(home|mailing|postal)?(street|address|streetaddress)(line)?1?$|^address1street$/,
        /^(home)?(street|address|streetaddress)(line)?[23]$|^address1extendedaddress$/,
        /^(home|address1)?(city|town|suburb)$/,
        /^(home|address1)?(state|province|stateprovince|region|county)$/,
        /^(home|address1)?(zip|post|postal|zippostal)(code)?$/,
    ],
    emergencyContact: [/^emergencycontact(name)?$/, /^emergency(contact)?(phone|number)(number)?$/],
    insuranceMemberId: [/^insurance(member)?(id|number)$/],
    alert: [/^(medical)?alerts?$/],
    rebookDays: [/^rebook(days|interval)$/],
    lastVisit: [/^(dateof)?last(visit|visited|appointment|appt|seen)(date)?$/],
    daysSinceLastVisit: [/^dayssincelast(visit|appointment)$/],
    archived: [/^archived$/],
};

export type ImportField = keyof typeof HEADER_PATTERNS;

export const IMPORT_FIELDS = Object.keys(HEADER_PATTERNS) as ImportField[];

/** The column indexes of each field, in order of use. */
export type ColumnMapping = Record<ImportField, number[]>;

/** How a field combines several columns. Every other field has at most one. */
export const MULTI_COLUMN_MODES: Partial<Record<ImportField, 'firstValid' | 'joined'>> = {
    phone: 'firstValid',
    email: 'firstValid',
    address: 'joined',
    emergencyContact: 'joined',
    alert: 'joined',
};

const HEADER_ANNOTATION_PATTERN = /[([](optional|required|[dmy\s/.]+)[)\]]/g;
const SUBJECT_PREFIX_PATTERN = /^(client|patient|customer)(s\b)?(?=.)/;

/** "Patient's Date of Birth (DD/MM/YYYY)" becomes "dateofbirth". */
function normalizeHeader(header: string): string {
    return normalizeSearchText(header.normalize('NFKC'))
        .replace(HEADER_ANNOTATION_PATTERN, '')
        .replace(SUBJECT_PREFIX_PATTERN, '')
        .replace(/[^a-z\d]/g, '');
}

export function detectColumnMapping(headers: readonly string[]): ColumnMapping {
    const names = headers.map(normalizeHeader);
    const entries = IMPORT_FIELDS.map((field) => {
        const columnIndexes = HEADER_PATTERNS[field].flatMap((pattern) =>
            names.flatMap((name, index) => (pattern.test(name) ? index : [])),
        );
        return [field, field in MULTI_COLUMN_MODES ? columnIndexes : columnIndexes.slice(0, 1)];
    });
    const mapping = Object.fromEntries(entries) as ColumnMapping;

    const isNameBesideSurname =
        mapping.firstName.length === 0 && mapping.lastName.length > 0 && names.includes('name');
    return isNameBesideSurname
        ? { ...mapping, firstName: [names.indexOf('name')], fullName: [] }
        : mapping;
}

export function hasNameColumn({ firstName, lastName, fullName }: ColumnMapping): boolean {
    return firstName.length + lastName.length + fullName.length > 0;
}

export function listMappedFields(mapping: ColumnMapping): ImportField[] {
    return IMPORT_FIELDS.filter((field) => mapping[field].length > 0);
}

/** Removes the column from `field`, or moves it there from any other field. */
export function toggleColumn(
    mapping: ColumnMapping,
    field: ImportField,
    columnIndex: number,
): ColumnMapping {
    const newMapping = { ...mapping };
    for (const otherField of IMPORT_FIELDS) {
        newMapping[otherField] = mapping[otherField].filter((index) => index !== columnIndex);
    }
    if (!mapping[field].includes(columnIndex)) {
        newMapping[field] = [...(field in MULTI_COLUMN_MODES ? mapping[field] : []), columnIndex];
    }
    return newMapping;
}
