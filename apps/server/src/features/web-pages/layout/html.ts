import type { html } from 'hono/html';

/** Markup from the `html` template, which escapes every string that is interpolated into it. */
export type Html = ReturnType<typeof html>;
