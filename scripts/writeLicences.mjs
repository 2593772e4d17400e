// Writes assets/licences.json for the direct dependencies and every package in the phone bundles.
// Run `npm run check:native` first: it produces the source maps.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const BUNDLE_DIRECTORY = 'artifacts/native';
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.+\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

function readJson(filePath) {
    return JSON.parse(readFileSync(filePath, 'utf8'));
}

function listBundledPackageDirectories() {
    return Object.values(readJson(`${BUNDLE_DIRECTORY}/metadata.json`).fileMetadata)
        .flatMap(({ bundle }) => readJson(`${BUNDLE_DIRECTORY}/${bundle}.map`).sources)
        .flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN) ?? []);
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function unwrapParagraphs(text) {
    return text
        .trim()
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
        .join('\n\n');
}

function readLicenceNotice(packageDirectory) {
    const { name, license } = readJson(`${packageDirectory}/package.json`);
    const texts = readdirSync(packageDirectory)
        .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
        .map((fileName) => readFileSync(`${packageDirectory}/${fileName}`, 'utf8'));
    return {
        packageName: name,
        licenceName: license,
        text: unwrapParagraphs(texts.join('\n\n')) || `Distributed under the ${license} licence.`,
    };
}

const directDirectories = Object.keys(readJson('package.json').dependencies).map(
    (name) => `node_modules/${name}`,
);
const noticesByName = new Map(
    [...new Set([...listBundledPackageDirectories(), ...directDirectories])]
        .map(readLicenceNotice)
        .map((notice) => [notice.packageName, notice]),
);
const notices = [...noticesByName.keys()].sort().map((name) => noticesByName.get(name));

writeFileSync('assets/licences.json', `${JSON.stringify(notices, null, 4)}\n`);
