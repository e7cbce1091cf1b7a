/** The colours, type and spacing of LOOK.md, and the parts that every page shares. */
export const BASE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #FAF8F4; --surface: #FFFFFF; --fill: #F0ECE4; --divider: #E4DFD6; --border: #948D82;
  --text: #1C1A17; --secondary-text: #645E56;
  --accent: #C23B14; --on-accent: #FFFFFF; --accent-tint: #FCE9DF;
  --open: #17753C; --warning: #8F5A00; --error: #B3261E; --eco: #0B6E63; --eco-tint: #DFF3EF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #171614; --surface: #24221F; --fill: #2E2B27; --divider: #38342F; --border: #78726A;
    --text: #F4F1EC; --secondary-text: #B0A99F;
    --accent: #FF8A63; --on-accent: #171614; --accent-tint: #38241C;
    --open: #63D28C; --warning: #F0B84D; --error: #FF8A80; --eco: #5FD4C4; --eco-tint: #12332F;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; min-height: 100dvh;
  background: var(--background); color: var(--text); overflow-wrap: anywhere; line-break: strict;
  font: 1rem/1.5 -apple-system, "Hiragino Sans", "Noto Sans JP", "Noto Sans CJK JP", "Segoe UI", Meiryo, sans-serif;
}
h1 { font-size: 1.75rem; line-height: 1.25; }
h2 { font-size: 1.1875rem; line-height: 1.4; }
a { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.icon { flex: none; width: 1.25em; height: 1.25em; fill: currentColor; }
.meta { color: var(--secondary-text); font-size: 0.875rem; }

.site-header, .site-footer, main { width: 100%; max-width: 62rem; margin-inline: auto; padding-inline: 16px; }
main { flex: 1; }
.site-header, .site-footer { display: flex; align-items: center; column-gap: 20px; }
.site-header { justify-content: space-between; min-height: 56px; }
.site-footer { flex-wrap: wrap; margin-top: 40px; padding-block: 8px; border-top: 1px solid var(--divider); }
.site-header a, .site-footer a { display: flex; align-items: center; min-height: 48px; color: var(--secondary-text); font-size: 0.875rem; text-decoration: none; }
.site-header a:hover, .site-footer a:hover { text-decoration: underline; }
.site-header a { flex: none; color: var(--accent); font-weight: 700; }
.brand { display: flex; align-items: center; gap: 8px; font-size: clamp(0.875rem, 4.2vw, 1rem); font-weight: 700; line-height: 1.2; }

.button {
  display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 48px; padding: 8px 16px;
  border: 0; border-radius: 14px; background: var(--fill); color: var(--text); cursor: pointer;
  font: inherit; font-weight: 700; text-align: center; text-decoration: none;
}
.button:hover { filter: brightness(0.96); }
.button:active { transform: scale(0.98); }
.button.primary { background: var(--accent); color: var(--on-accent); }
.button.destructive { background: var(--error); color: var(--on-accent); }

.notice { display: grid; gap: 16px; max-width: 26rem; margin: clamp(16px, 8vh, 96px) auto 0; }
.notice h1 { font-size: 1.5rem; }
.notice h1, .notice > p { text-align: center; text-wrap: balance; word-break: auto-phrase; }
.notice > p { margin-block: -4px 8px; color: var(--secondary-text); }
.notice-picture { display: grid; place-items: center; justify-self: center; width: 112px; height: 112px; border-radius: 50%; background: var(--accent-tint); color: var(--accent); font-size: 44px; }
form { display: grid; gap: 12px; }
label { display: grid; gap: 4px; font-size: 0.875rem; font-weight: 700; }
input { width: 100%; min-height: 52px; padding: 8px 16px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); color: inherit; font: inherit; font-size: 1rem; font-weight: 400; }
input[aria-invalid="true"] { border: 2px solid var(--error); }
.form-error { color: var(--error); font-size: 0.875rem; }
.form-error:empty { display: none; }

.document { max-width: 42rem; margin: 24px auto 0; line-height: 1.7; }
.document h2 { margin-top: 32px; }
.document p { margin-top: 8px; }
`;
