import { z } from 'zod';

// Response schemas document and serialise the server's own output, so they neither trim nor convert.

export const responseIdSchema = z.string().meta({ format: 'uuid' });

export const responseTimestampSchema = z.string().meta({ format: 'date-time' });

export function buildListSchema(itemSchema) {
    return z.object({ items: z.array(itemSchema) });
}

export function buildPageSchema(itemSchema) {
    return buildListSchema(itemSchema).extend({ next_cursor: z.string().nullable() });
}
