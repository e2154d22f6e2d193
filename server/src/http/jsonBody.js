/** Accepts only JSON bodies, and reads an empty one as absent: many clients send Content-Type on every request. */
export function addJsonBodyParser(server) {
    const parseJson = server.getDefaultJsonParser('error', 'error');
    server.removeAllContentTypeParsers();
    server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
        text === '' ? done(null, undefined) : parseJson(request, text, done),
    );
}
