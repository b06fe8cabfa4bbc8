// Builds the browser preview and serves it: npm run web
import { build, preview } from 'vite';

await build({ logLevel: 'error' });
const { resolvedUrls } = await preview({ logLevel: 'error' });
console.log(`Room Quote is at ${resolvedUrls.local[0]}`);
