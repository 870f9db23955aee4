import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './builds/check-android';
import { checkAutolinking } from './builds/check-autolinking';
import { checkBundles } from './builds/check-bundles';
import { checkIosProject } from './builds/check-ios';
import { PLATFORMS, prebuildProject } from './builds/scratch-project';

async function checkNativeProjects(directory: string, hasServices: boolean): Promise<void> {
    prebuildProject(directory, hasServices);
    await checkAndroidProject(directory, hasServices);
    checkIosProject(directory, hasServices);
    for (const platform of PLATFORMS) checkAutolinking(directory, platform, hasServices);
    console.log(`Native projects ${hasServices ? 'with' : 'without'} optional services: passed`);
}

async function checkBuilds(): Promise<void> {
    const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'rubato-builds-'));
    console.log(`Building in ${scratchDirectory}, which is kept if a check fails`);
    await checkNativeProjects(path.join(scratchDirectory, 'without-services'), false);
    await checkNativeProjects(path.join(scratchDirectory, 'with-services'), true);
    checkBundles(path.join(scratchDirectory, 'bundles'));
    rmSync(scratchDirectory, { recursive: true });
}

void checkBuilds();
