/** The card issuer prefix that CMS includes in the check digit. */
const LUHN_PREFIX = '80840';

/** Whether `npi` is ten digits, of which the last is the Luhn check digit. */
export function isValidNpi(npi: string): boolean {
    if (!/^\d{10}$/.test(npi)) {
        return false;
    }
    const checksum = [...`${LUHN_PREFIX}${npi}`]
        .reverse()
        .map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 2))
        .reduce((sum, product) => sum + (product > 9 ? product - 9 : product), 0);
    return checksum % 10 === 0;
}
