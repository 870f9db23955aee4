import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** The URL of a service that receives credentials, without its trailing slash. */
export const serviceUrlSchema = z
    .url({ protocol: /^https?$/, abort: true, error: 'must be an https:// URL' })
    .refine(
        (url) => url.startsWith('https:') || LOOPBACK_HOSTNAMES.includes(new URL(url).hostname),
        'must be an https:// URL',
    )
    .transform((url) => url.replace(/\/+$/, ''));

export function createIntegerSchema(min: number, max: number) {
    const error = `must be an integer from ${min} to ${max}`;
    return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

/** A setting that is valid if `parse` does not throw. */
export function createParsedSchema<Value>(parse: (text: string) => Value, message: string) {
    return z.string().transform((text, context) => {
        try {
            return parse(text);
        } catch {
            context.addIssue({ code: 'custom', message });
            return z.NEVER;
        }
    });
}

/** Treats a blank variable as unset. The error names every bad variable, and no value. */
export function parseSettings<Schema extends z.ZodObject>(schema: Schema, env: Environment) {
    const values = Object.fromEntries(
        Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
    );
    const result = schema.safeParse(values);
    if (result.success) return result.data;
    const problems = result.error.issues.map(({ path, message }) => {
        const name = String(path[0]);
        return `${name} ${values[name] === undefined ? 'is not set' : message}`;
    });
    throw new Error([...new Set(problems)].join('; '));
}

/** Returns null if none of the group's variables is set. A partly set group is an error. */
export function parseOptionalSettings<Schema extends z.ZodObject>(
    schema: Schema,
    env: Environment,
) {
    const isAnySet = Object.keys(schema.shape).some((name) => env[name]?.trim());
    return isAnySet ? parseSettings(schema, env) : null;
}
