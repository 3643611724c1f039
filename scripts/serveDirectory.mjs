// Serves a directory of static files on the loopback interface.
// Usage: node scripts/serveDirectory.mjs directory port
import { createServer } from 'node:http';

import serveStatic from 'serve-static';

const [directory, port] = process.argv.slice(2);
const serveFile = serveStatic(directory);

createServer((request, response) => {
    serveFile(request, response, (error) => response.writeHead(error?.status ?? 404).end());
}).listen(Number(port), '127.0.0.1');
