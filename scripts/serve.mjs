import { serve } from './lib/serve.mjs';

// A browser keeps data per address, so the port stays the same from one run to the next.
const { url } = await serve('dist/web', Number(process.env.PORT ?? 8081));
console.log(`Open ${url} in a browser. Press Ctrl+C to stop.`);
