import { readFileSync } from 'node:fs';

const SYMBOL_GRID_SIZE = 960;

export function readSymbolPath(name: string): string {
  const svg = readFileSync(
    require.resolve(`@material-symbols/svg-400/rounded/${name}.svg`),
    'utf8',
  );
  const pathData = / d="([^"]+)"/.exec(svg)?.[1];
  if (pathData === undefined) throw new Error(`Material Symbol "${name}" has no path data`);
  return pathData;
}

interface SymbolOptions {
  centerX: number;
  centerY: number;
  size: number;
  color: string;
}

/** Returns an SVG element. A symbol's origin is its bottom left corner. */
export function drawSymbol(name: string, { centerX, centerY, size, color }: SymbolOptions): string {
  const transform = `translate(${centerX - size / 2} ${centerY + size / 2}) scale(${size / SYMBOL_GRID_SIZE})`;
  return `<path d="${readSymbolPath(name)}" fill="${color}" transform="${transform}"/>`;
}
