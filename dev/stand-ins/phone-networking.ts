import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import type { FakeNetwork } from './fake-system';

function compressText(text: string): Promise<ArrayBuffer> {
    const stream = new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'));
    return new Response(stream).arrayBuffer();
}

/**
 * Stands in for React Native's networking, in a browser or in Node. It compresses a body that has
 * the header `Content-Encoding: gzip`, and fails in airplane mode.
 */
export function createPhoneAdapter(network: FakeNetwork): AxiosAdapter {
    function assertConnected(): void {
        if (!network.isConnected) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }

    return async (config) => {
        assertConnected();
        const isCompressed = config.headers.get('Content-Encoding') === 'gzip';
        const data = isCompressed ? await compressText(config.data) : config.data;
        const response = await getAdapter(['xhr', 'fetch'])({ ...config, data });
        assertConnected();
        return response;
    };
}
