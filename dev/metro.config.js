const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const sirv = require('sirv');

const { handlePdfRequest } = require('./server/pdfMiddleware');

const sqliteDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
// Metro cannot bundle SQLite's WebAssembly build, so it is served as static files.
const serveSqliteFiles = sirv(sqliteDirectory, { extensions: [] });

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// Otherwise each screenshot of a browser test would trigger a refresh.
config.resolver.blockList = [config.resolver.blockList, /[\\/]artifacts[\\/]/].flat();
// This package maps the import to one file in both `exports` and `browser`, and Metro warns if it
// applies both.
config.resolver.resolveRequest = (context, moduleName, platform) => {
    const mainFields = moduleName === '@exodus/bytes/utf16.js' ? ['main'] : context.mainFields;
    return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
};
config.server.enhanceMiddleware = (serveBundle) => (request, response, next) =>
    serveSqliteFiles(request, response, () =>
        handlePdfRequest(request, response, () => serveBundle(request, response, next)),
    );

module.exports = config;
