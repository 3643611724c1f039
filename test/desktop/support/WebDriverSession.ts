import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

const TIMEOUT_MS = 45_000;

async function sendCommand(method: string, url: string, body?: object) {
    const payload = body ? JSON.stringify(body) : '';
    const headers = { 'content-length': Buffer.byteLength(payload) };
    const command = request(url, { method, headers, agent: false, timeout: TIMEOUT_MS });
    command.on('timeout', () => command.destroy(new Error(`${method} ${url} timed out`)));
    const [response] = await once(command.end(payload), 'response');
    const { value } = await json(response);
    if (response.statusCode !== 200) throw new Error(`${method} ${url} failed: ${value.error}: ${value.message}`);
    return value;
}

/** The W3C WebDriver commands that the tests use. Input goes through xdotool, as a user's does. */
export class WebDriverSession {
    private constructor(private readonly url: string) {}

    static getStatus(driverUrl: string) {
        return sendCommand('GET', `${driverUrl}/status`);
    }

    static async create(driverUrl: string, binary: string, args: string[]) {
        const capabilities = { alwaysMatch: { 'webkitgtk:browserOptions': { binary, args } } };
        const { sessionId } = await sendCommand('POST', `${driverUrl}/session`, { capabilities });
        return new WebDriverSession(`${driverUrl}/session/${sessionId}`);
    }

    /** Runs `script` as a function body in the page and awaits its result. */
    executeScript(script: string, ...args: unknown[]) {
        return sendCommand('POST', `${this.url}/execute/sync`, { script, args });
    }
}
