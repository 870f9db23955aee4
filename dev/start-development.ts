import { once } from 'node:events';
import { spawnExpo } from './expo-cli';

async function startDevelopment(): Promise<void> {
    const port = process.env.APP_PORT ?? '8081';
    console.log(`Rubato: http://localhost:${port}`);
    const [exitCode] = await once(spawnExpo(['start', '--web', '--port', port]), 'exit');
    process.exitCode = exitCode;
}

void startDevelopment();
