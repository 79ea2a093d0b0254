/** Runs after `expo export`: adds the service worker, then compresses each file ahead of time. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { injectManifest } from 'workbox-build';

const root = join(import.meta.dirname, '../dist/web');
const worker = join(root, 'service-worker.js');

// Paper's code names the whole icon font, so it is exported, but nothing ever loads it.
const UNUSED_FONT = 'MaterialCommunityIcons';

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await build({
  entryPoints: [join(import.meta.dirname, '../serviceWorker/index.ts')],
  outfile: worker,
  bundle: true,
  minify: true,
  target: 'es2020',
});
await injectManifest({
  swSrc: worker,
  swDest: worker,
  globDirectory: root,
  globPatterns: ['**/*.{html,js,css,svg,ttf}', 'manifest.json', 'icon-192.png'],
  globIgnores: [`**/${UNUSED_FONT}*`],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
});

const compressible = (await readdir(root, { recursive: true })).filter(
  (file) => /\.(html|js|css|json|svg|ttf)$/.test(file) && !file.includes(UNUSED_FONT),
);
await Promise.all(compressible.map((file) => compress(join(root, file))));
