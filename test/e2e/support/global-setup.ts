import { startStaticPreview } from '../../../dev/static-preview';

/** Set APP_URL to test an app that is already being served, and skip the build. */
export default async function startPreview() {
    if (process.env.APP_URL) return;
    const preview = await startStaticPreview();
    process.env.APP_URL = preview.url;
    return preview.stop;
}
