import { errorResponseSchema } from '@rubato/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { BackendError } from '@/ports/backend';

const TIMEOUT_MS = 10_000;

function convertToBackendError(error: unknown): BackendError {
    const body: unknown = axios.isAxiosError(error) ? error.response?.data : undefined;
    // The status alone is not enough: a proxy's 401 or 404 says nothing about the request.
    const apiError = errorResponseSchema.safeParse(body).data?.error;
    return apiError
        ? new BackendError(apiError.code, apiError.message)
        : new BackendError('unreachable', String(error));
}

export class HttpClient {
    private readonly instance;

    constructor(defaults: AxiosRequestConfig) {
        this.instance = axios.create({ timeout: TIMEOUT_MS, ...defaults });
    }

    async requestJson<Body>(schema: z.ZodType<Body>, config: AxiosRequestConfig): Promise<Body> {
        try {
            return schema.parse((await this.instance.request(config)).data);
        } catch (error) {
            throw convertToBackendError(error);
        }
    }

    /** Accepts only 204, so that a captive portal's page is not taken for success. */
    async requestNoContent(config: AxiosRequestConfig): Promise<void> {
        try {
            await this.instance.request({ ...config, validateStatus: (status) => status === 204 });
        } catch (error) {
            throw convertToBackendError(error);
        }
    }
}
