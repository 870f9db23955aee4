import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { PLATFORMS, readProjectFile, REPOSITORY_ROOT, runTool } from './scratch-project';

const MAX_BUNDLE_BYTES = 7_000_000;
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench|scripts|server)\/|^\/src\/.*\.test\./;
/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(outputDirectory: string): void {
    runTool(
        REPOSITORY_ROOT,
        [
            'expo',
            'export',
            ...PLATFORMS.map((platform) => `--platform=${platform}`),
            `--output-dir=${outputDirectory}`,
            '--max-workers=2',
            '--source-maps',
            ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
        ],
        // These settings give the largest bundles.
        {
            EXPO_NO_DOTENV: '1',
            EXPO_PUBLIC_API_URL: 'https://api.example.com',
            EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.placeholder',
        },
    );
}

export function checkBundles(outputDirectory: string): void {
    exportBundles(outputDirectory);
    const { fileMetadata } = JSON.parse(readProjectFile(outputDirectory, 'metadata.json'));
    for (const platform of PLATFORMS) {
        const bundlePath: string = fileMetadata[platform].bundle;
        const sizeBytes = statSync(path.join(outputDirectory, bundlePath)).size;
        const format = CAN_COMPILE_BYTECODE ? 'bytecode' : 'JavaScript';
        console.log(`${platform} bundle: ${(sizeBytes / 1e6).toFixed(2)} MB of ${format}`);
        assert(
            sizeBytes < MAX_BUNDLE_BYTES,
            `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`,
        );

        const sources: string[] = JSON.parse(
            readProjectFile(outputDirectory, `${bundlePath}.map`),
        ).sources;
        assert(sources.includes('/src/device/index.ts'), `The ${platform} bundle has no adapters`);
        assert.deepEqual(
            sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
            [],
        );
    }
}
