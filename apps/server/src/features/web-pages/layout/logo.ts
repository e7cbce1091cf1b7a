/** The app icon: a paper bag with a map pin. */
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" fill="#FAF8F4">
<rect width="100" height="100" rx="24" fill="#C23B14"/>
<path d="M39 35v-5a11 11 0 0 1 22 0v5" fill="none" stroke="#FAF8F4" stroke-width="4.5"/>
<path fill-rule="evenodd" d="M30 33h40a4 4 0 0 1 4 3.7l2.6 38a6 6 0 0 1-6 6.3H29.4a6 6 0 0 1-6-6.3l2.6-38a4 4 0 0 1 4-3.7ZM50 73c5-6 11.5-11.5 11.5-19a11.5 11.5 0 0 0-23 0c0 7.5 6.5 13 11.5 19Z"/>
<circle cx="50" cy="54" r="4.4"/>
</svg>`;

export const LOGO_URL = `data:image/svg+xml;base64,${Buffer.from(LOGO_SVG).toString('base64')}`;
