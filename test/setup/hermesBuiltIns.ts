import hermesMissingBuiltIns from '../../scripts/hermesMissingBuiltIns.json';

// Test files share one Uint8Array, which PDF.js extends only once per process.
const deletedNames = hermesMissingBuiltIns.filter((name) => !name.startsWith('Uint8Array.'));

// Without these built-ins, code that would throw on a phone fails in Jest too.
for (const qualifiedName of deletedNames) {
    const ownerPath = qualifiedName.split('.');
    const propertyName = ownerPath.pop() ?? '';
    const owner = ownerPath.reduce<object>((parent, name) => Reflect.get(parent, name), globalThis);
    Reflect.deleteProperty(owner, propertyName);
}
