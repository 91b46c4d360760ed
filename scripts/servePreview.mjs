// Serves the output of `npm run export:web`: node scripts/servePreview.mjs <port>
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const WEB_DIRECTORY = fileURLToPath(new URL('../build/web', import.meta.url));

createServer(sirv(WEB_DIRECTORY)).listen(Number(process.argv[2]), '127.0.0.1');
