import { html } from 'hono/html';
import iconPaths from '../../../../data/web-icons.json';
import type { Html } from './html';

export type IconName = keyof typeof iconPaths;

/** A decorative Material Symbol in the current text colour. */
export function renderIcon(name: IconName): Html {
  return html`<svg class="icon" viewBox="0 -960 960 960" aria-hidden="true">
    <path d="${iconPaths[name]}" />
  </svg>`;
}
