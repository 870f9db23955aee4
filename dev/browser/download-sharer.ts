import type { FileSharer } from '@/ports/system';

/** A download stands in for the share sheet. */
export const downloadSharer: FileSharer = {
    async shareFile({ name, mimeType, content }) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
        link.download = name;
        link.click();
        URL.revokeObjectURL(link.href);
    },
};
