import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '@/ports/system';

const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]]/g;

export function createFileSharer(): FileSharer {
    return {
        async shareFile({ name, mimeType, content }) {
            // It stays in the cache: the receiving app may read it after the sheet has closed.
            const file = new File(Paths.cache, name.replace(RESERVED_CHARACTERS, '-'));
            file.create({ overwrite: true });
            file.write(content);
            await shareAsync(file.uri, { mimeType });
        },
    };
}
