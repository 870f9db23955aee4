import { parseArgs } from 'node:util';
import { activitySchema, goalSchema, type Goal } from '@rubato/contract';
import type { z } from 'zod';
import { t } from '@/locale';
import { DEFAULT_GOALS, validateTargetTime } from '@/workout/goal';
import { profileSchema, type Profile } from '@/workout/profile';
import { parseNumberField } from '../recordings/parse-fields';

const USAGE =
    'usage: npm run -s replay -- FILE... [--activity run|jog|walk|cycle] [--distance METRES] ' +
    '[--time SECONDS] [--set KEY=VALUE]... [--locked] [--json]';

const OPTIONS = {
    activity: { type: 'string', default: DEFAULT_GOALS.run.activity },
    distance: { type: 'string', default: String(DEFAULT_GOALS.run.targetDistanceM) },
    time: { type: 'string', default: String(DEFAULT_GOALS.run.targetTimeS) },
    set: { type: 'string', multiple: true },
    locked: { type: 'boolean', default: false },
    json: { type: 'boolean', default: false },
} as const;

function validateValue<Value>(schema: z.ZodType<Value>, value: unknown, label: string): Value {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    throw new Error(`${label}: ${result.error.issues[0]!.message}, got ${JSON.stringify(value)}`);
}

function parseNumberFlag(text: string, label: string): number | null {
    if (/^[1-9]\d{0,2},\d{3}$/.test(text.trim())) {
        throw new Error(`${label}: the comma in "${text}" is ambiguous; write it without one`);
    }
    return parseNumberField(text, label);
}

function parseGoal(flags: Record<'activity' | 'distance' | 'time', string>): Goal {
    const { targetDistanceM, targetTimeS } = goalSchema.shape;
    const goal = {
        activity: validateValue(activitySchema, flags.activity.trim().toLowerCase(), '--activity'),
        targetDistanceM: validateValue(
            targetDistanceM,
            parseNumberFlag(flags.distance, '--distance'),
            '--distance',
        ),
        targetTimeS: validateValue(targetTimeS, parseNumberFlag(flags.time, '--time'), '--time'),
    };
    const error = validateTargetTime(goal);
    if (error) {
        throw new Error(
            `${t(`setup.timeErrors.${error}`)}: ${goal.activity} of ${goal.targetDistanceM} m in ${goal.targetTimeS} s`,
        );
    }
    return goal;
}

function parseSettingValue(key: keyof Profile, text: string): unknown {
    const lowerCase = text.toLowerCase();
    if (key === 'id' || key === 'createdAt') return text;
    if (key === 'announceFields') return lowerCase.match(/\w+/g) ?? [];
    if (lowerCase === 'true' || lowerCase === 'false') return lowerCase === 'true';
    return /^[-\d.,]+$/.test(text) ? parseNumberFlag(text, `--set ${key}`) : lowerCase;
}

function parseSetting(assignment: string): Partial<Profile> {
    const [name = '', text] = assignment.split('=').map((part) => part.trim());
    const key = profileSchema
        .keyof()
        .options.find((option) => option.toLowerCase() === name.toLowerCase());
    if (text === undefined) throw new Error(`--set expects KEY=VALUE, got "${assignment}"`);
    if (!key) throw new Error(`--set: unknown profile field "${name}"`);
    return {
        [key]: validateValue<unknown>(
            profileSchema.shape[key],
            parseSettingValue(key, text),
            `--set ${key}`,
        ),
    };
}

export function parseArguments(args: string[]) {
    const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
    if (positionals.length === 0) throw new Error(USAGE);
    const profile: Partial<Profile> = Object.assign({}, ...(values.set ?? []).map(parseSetting));
    return {
        files: positionals,
        isJson: values.json,
        options: { goal: parseGoal(values), profile, isLocked: values.locked },
    };
}
