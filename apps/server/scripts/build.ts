import { build } from 'esbuild';
import packageJson from '../package.json';

/** Workspace packages are TypeScript source, so they are bundled with their own dependencies. */
const externalPackages = Object.keys(packageJson.dependencies).filter(
  (name) => !name.startsWith('@takeout/'),
);

await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: externalPackages,
  logLevel: 'info',
});
