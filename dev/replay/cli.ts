import { readFile } from 'node:fs/promises';
import { parseRecording } from '../recordings/parse-recording';
import { formatJson, formatTimeline } from './format-result';
import { parseArguments } from './parse-arguments';
import { replayRecording } from './replay-recording';

function reportError(prefix: string, error: unknown): void {
    const message = error instanceof Error ? error.message : String(error);
    console.error(`${prefix}: ${message.replace(/\s+/g, ' ')}`);
    process.exitCode = 1;
}

async function runReplay(): Promise<void> {
    const { files, isJson, options } = parseArguments(process.argv.slice(2));
    for (const file of files) {
        try {
            const result = await replayRecording(
                parseRecording(await readFile(file, 'utf8')),
                options,
            );
            console.log(isJson ? formatJson(file, result) : formatTimeline(file, result));
        } catch (error) {
            reportError(`replay: ${file}`, error);
        }
    }
}

runReplay().catch((error: unknown) => reportError('replay', error));
