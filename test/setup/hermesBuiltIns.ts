import hermesMissingBuiltIns from '../../scripts/hermesMissingBuiltIns.json';

// Without these built-ins, code that would throw on a phone fails in Jest too.
for (const qualifiedName of hermesMissingBuiltIns) {
    const ownerPath = qualifiedName.split('.');
    const propertyName = ownerPath.pop() ?? '';
    const owner = ownerPath.reduce<object>((parent, name) => Reflect.get(parent, name), globalThis);
    Reflect.deleteProperty(owner, propertyName);
}
