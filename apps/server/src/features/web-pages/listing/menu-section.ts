import { formatPrice, type MenuItem } from '@takeout/domain/listing/menu-item';
import { html } from 'hono/html';
import type { Html } from '../layout/html';
import { LISTING_STRINGS } from './listing-strings';
import type { ListingView } from './listing-view';

function renderMenuItem({ name, note, priceYen }: MenuItem): Html {
  return html`
    <li>
      <div>${name}${note && html`<p class="meta">${note}</p>`}</div>
      <strong class="price">${formatPrice(priceYen)}</strong>
    </li>
  `;
}

export function renderMenuSection({ listing, locale }: ListingView): Html {
  const strings = LISTING_STRINGS[locale];
  return html`
    <section class="menu">
      <header>
        <h2>${strings.menu}</h2>
        <span class="meta">${strings.taxIncluded}</span>
      </header>
      <ul class="rows">
        ${listing.menu.map(renderMenuItem)}
      </ul>
    </section>
  `;
}
