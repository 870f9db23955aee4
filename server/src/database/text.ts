/** Removes NUL and replaces lone surrogates, which PostgreSQL rejects in text and jsonb. */
export function sanitizeText(text: string): string {
    return text.toWellFormed().replaceAll('\0', '');
}
