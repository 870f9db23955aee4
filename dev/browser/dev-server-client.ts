import axios from 'axios';

/** `npm run dev` sets the variable, and end-to-end tests the stored value. Empty is local-only. */
export const DEV_SERVER_URL: string =
    localStorage.getItem('dev.serverUrl') ?? process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? '';

/** Calls the dev server's control routes, which airplane mode and faults do not affect. */
export const controlClient = axios.create({ baseURL: `${DEV_SERVER_URL}/dev` });
