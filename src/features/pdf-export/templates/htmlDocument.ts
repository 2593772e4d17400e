import { BASE_STYLES } from './baseStyles';
import { COMPONENT_STYLES } from './componentStyles';

const CONTENT_SECURITY_POLICY =
    "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

/** Each `<article>` in `bodyHtml` starts a new page. */
export function renderHtmlDocument(bodyHtml: string): string {
    return `<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>${BASE_STYLES}${COMPONENT_STYLES}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
