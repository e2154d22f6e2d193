import { isUtf8 } from 'node:buffer';
import { ValidationError } from '../errors.js';

/** Accepts only JSON bodies, and reads an empty one as absent: many clients send Content-Type on every request. */
export function addJsonBodyParser(server) {
    const parseJson = server.getDefaultJsonParser('error', 'error');
    server.removeAllContentTypeParsers();
    server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
        // Decoding would replace each invalid byte with U+FFFD, and the text would be stored corrupted.
        if (!isUtf8(bytes)) {
            done(new ValidationError('The request body is not valid UTF-8', { body: 'invalid_characters' }));
        } else if (bytes.length === 0) {
            done(null, undefined);
        } else {
            parseJson(request, bytes.toString(), done);
        }
    });
}
