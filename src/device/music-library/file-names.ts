import { t } from '@/locale';

const EXTENSION_PATTERN = /\.[a-z0-9]{2,4}$/i;
/** FairPlay, Audible and OMA DRM containers. */
const PROTECTED_EXTENSIONS = ['.m4p', '.aa', '.aax', '.dcf'];

export function parseAudioFileName(fileName: string) {
    const extension = EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '';
    const title = fileName.replace(EXTENSION_PATTERN, '').replaceAll('_', ' ').trim();
    return {
        extension,
        title: title || t('device.untitledTrack'),
        isProtected: PROTECTED_EXTENSIONS.includes(extension),
    };
}
