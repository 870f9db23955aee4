import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createRows } from '../../test/support/recordings';
import { parseArguments } from './parse-arguments';

const runReplay = (...args) =>
    spawnSync('npm', ['run', '-s', 'replay', '--', ...args], { encoding: 'utf8' });

test('--json prints one line for a file', () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'rubato-replay-'));
    const file = path.join(directory, 'slow.csv');
    const lines = createRows([[2, 180]]).map(({ timeS, fix }) => `${timeS},${fix.lat},${fix.lng}`);
    writeFileSync(file, ['t,lat,lng', ...lines].join('\n'));
    const { stdout } = runReplay(file, '--json');
    rmSync(directory, { recursive: true });

    expect(JSON.parse(stdout)).toEqual({
        file,
        distanceM: 360,
        movingTimeS: 180,
        calories: 34.3,
        reachedTarget: false,
        behindS: 50,
        colors: Array(20).fill('red'),
        events: expect.arrayContaining([{ t: 61, kind: 'rate', value: 0.95 }]),
    });
});

test('a missing file gives one line and exit code 1', () => {
    const { status, stdout, stderr } = runReplay('missing.csv');
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toMatch(/^replay: missing\.csv: .*no such file.*\n$/);
});

test('--set reads values as people type them', () => {
    const settings = [
        'weightKg=72,5',
        'units = MI',
        'autoPause=False',
        'announceFields=time, pace',
    ];
    const { options } = parseArguments([
        'a.csv',
        ...settings.flatMap((setting) => ['--set', setting]),
    ]);
    expect(options.profile).toEqual({
        weightKg: 72.5,
        units: 'mi',
        autoPause: false,
        announceFields: ['time', 'pace'],
    });
});

test.each([
    ['--activity swim', '--activity'],
    ['--distance 50', '--distance'],
    ['--distance 1,000', 'ambiguous'],
    ['--time soon', '--time must be a number'],
    ['--time 300', 'Target too fast'],
    ['--set minRate=0.2', '--set minRate'],
    ['--set colour=red', 'unknown profile field'],
    ['--set units', 'KEY=VALUE'],
    ['--fast', 'Unknown option'],
])('%s is refused', (flags, message) => {
    expect(() => parseArguments(['a.csv', ...flags.split(' ')])).toThrow(message);
});
