import path from 'node:path';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const API_URL = `http://localhost:${API_PORT}`;
export const WEB_PORT = API_PORT + 1;
export const WEB_URL = process.env.E2E_WEB_URL ?? `http://localhost:${WEB_PORT}`;

const DATA_DIRECTORY = path.resolve(__dirname, '../../.data');
export const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, `e2e_${API_PORT}`);
export const SCREENSHOT_DIRECTORY = path.join(DATA_DIRECTORY, 'screenshots');
