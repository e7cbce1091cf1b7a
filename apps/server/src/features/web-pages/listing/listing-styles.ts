export const LISTING_STYLES = `
.listing { display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; --glyph: var(--category); }
@media (prefers-color-scheme: dark) { .listing { --glyph: color-mix(in srgb, var(--category) 52%, white); } }

.gallery, .band { margin: 0 -16px -44px; }
.gallery { display: flex; gap: 4px; overflow-x: auto; scroll-snap-type: x mandatory; }
.gallery a { position: relative; flex: 1 0 100%; height: min(72vw, 380px); background: var(--fill); scroll-snap-align: start; }
.gallery img { display: block; width: 100%; height: 100%; object-fit: cover; }
.gallery span { position: absolute; right: 16px; bottom: 32px; padding: 2px 10px; border-radius: 12px; background: #000000A6; color: white; font-size: 0.75rem; }
.band { display: grid; place-items: center; height: 168px; padding-bottom: 20px; background: color-mix(in srgb, var(--category) 18%, var(--background)); color: var(--glyph); font-size: 56px; }

.summary { position: relative; margin-inline: -16px; padding: 20px 16px 0; border-radius: 20px 20px 0 0; background: var(--background); }
.kind { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; margin-block: 8px; color: var(--secondary-text); }
.kind > .icon { color: var(--glyph); }
.badge { display: flex; align-items: center; gap: 4px; margin-left: 4px; padding: 2px 8px; border-radius: 6px; background: var(--fill); font-size: 0.75rem; font-weight: 700; }
.status { color: var(--secondary-text); }
.open { color: var(--open); }
.warning, .closure { color: var(--warning); }
.error { color: var(--error); }
.actions { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 16px; }
.actions .button { flex: 1 1 8rem; }
.button.app-link { background: var(--accent-tint); color: var(--text); }
.eco-box { display: flex; align-items: center; gap: 12px; margin-top: 16px; padding: 12px 16px; border-radius: 16px; background: var(--eco-tint); }
.eco-box .icon { color: var(--eco); font-size: 1.5rem; }
.eco-box h2 { color: var(--eco); font-size: 0.875rem; }
.perk { font-size: 1.0625rem; font-weight: 700; }
.description { margin-top: 16px; white-space: pre-line; }

.menu header { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; }
.rows { padding: 0; list-style: none; }
.rows li { display: flex; gap: 12px; padding-block: 12px; border-bottom: 1px solid var(--divider); }
.rows li > div { flex: 1; min-width: 0; }
.menu li:last-child { padding-bottom: 0; border: 0; }
.price { white-space: nowrap; font-variant-numeric: tabular-nums; }

.visit h2 { margin-bottom: 8px; }
.visit h2:not(:first-child) { margin-top: 24px; }
.hours > div { display: flex; justify-content: space-between; gap: 12px; padding: 6px 12px; }
.hours dt { color: var(--secondary-text); }
.hours dd { text-align: right; font-variant-numeric: tabular-nums; }
.hours .today { margin-bottom: 4px; padding-block: 12px; border-radius: 14px; background: var(--fill); font-weight: 700; }
.hours .today dt { color: inherit; }
.icon-line { display: flex; gap: 8px; margin-top: 8px; }
.icon-line .icon { margin-top: 0.125em; opacity: 0.75; }
.closure { padding-inline: 12px; font-size: 0.875rem; }

.stops li { align-items: center; }
.stops time { display: grid; place-content: center; flex: none; min-width: 52px; min-height: 56px; padding: 4px; border-radius: 12px; background: var(--fill); font-size: 0.75rem; line-height: 1.25; text-align: center; }
.stops time strong { font-size: 1.1875rem; }
.stops .today { background: var(--accent); color: var(--on-accent); }
.stops s { color: var(--secondary-text); font-weight: 700; }
.stops a { display: grid; place-items: center; flex: none; width: 48px; height: 48px; border-radius: 50%; background: var(--fill); }
summary { padding-block: 12px; color: var(--accent); font-weight: 700; cursor: pointer; }

@media (min-width: 48rem) {
  .listing { grid-template: auto auto 1fr / minmax(0, 1fr) 22rem; gap: 28px 48px; }
  .gallery, .band { grid-column: 1 / -1; margin: 0; border-radius: 20px; }
  .gallery { gap: 8px; }
  .gallery a { flex-basis: 45%; }
  .gallery span { bottom: 16px; }
  .band { padding: 0; }
  .summary { margin: 0; padding: 0; }
  .visit { grid-area: 2 / 2 / 4; align-self: start; padding: 20px; border: 1px solid var(--divider); border-radius: 16px; background: var(--surface); }
  .visit > :last-child li:last-child { padding-bottom: 0; border: 0; }
}
`;
