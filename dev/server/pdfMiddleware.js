function handlePdfRequest(_request, _response, next) {
    next();
}

module.exports = { handlePdfRequest };
