/** Compiles the server and core into one file, so that `npm start` is a single, lean process. */
import { build } from 'esbuild';
import manifest from './package.json';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { server: 'main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@fivefold/')),
});
