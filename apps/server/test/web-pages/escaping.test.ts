import { buildMenuItem, buildShop, buildStop, buildTruck } from '@takeout/domain/test/factories';
import { describe, expect, it } from 'vitest';
import { openListingPage } from './page-requests';

const MARKUP = `<script>alert("a")</script>\n"><img src=x onerror='b'>&amp;`;
const COLLAPSED_MARKUP = MARKUP.replace('\n', ' ');

const FIELDS = {
  name: MARKUP,
  description: MARKUP,
  address: MARKUP,
  ecoBox: true,
  ecoPerk: MARKUP,
  menu: [buildMenuItem({ name: MARKUP, note: MARKUP })],
};

const buildMarkupShop = () => buildShop(FIELDS);
const buildMarkupTruck = () => buildTruck({ ...FIELDS, stops: [buildStop({ placeName: MARKUP })] });

describe('a listing with markup, quotes and line breaks in every field', () => {
  it.each([buildMarkupShop, buildMarkupTruck])('adds no element (%#)', async (buildListing) => {
    const { select } = await openListingPage(buildListing());

    expect(select('script, [onerror]')).toHaveLength(0);
  });

  it('shows each field of a shop as text', async () => {
    const page = await openListingPage(buildMarkupShop());

    for (const selector of ['title', 'h1', '.description', '.perk', '.menu .meta', '.visit']) {
      expect(page.getText(selector), selector).toContain(COLLAPSED_MARKUP);
    }
  });

  it("shows a stop's name as text, in its label too", async () => {
    const page = await openListingPage(buildMarkupTruck());

    expect(page.getText('.stops')).toContain(COLLAPSED_MARKUP);
    expect(page.select('.stops a').attr('aria-label')).toBe(`Directions to ${MARKUP}`);
  });

  it('appears as text in the link preview', async () => {
    const page = await openListingPage(buildMarkupShop());

    expect(page.getPreviewTag('title')).toBe(MARKUP);
    expect(page.getPreviewTag('description')).toBe(
      `Bento · ${COLLAPSED_MARKUP} ¥680 · ${COLLAPSED_MARKUP}`,
    );
  });
});
