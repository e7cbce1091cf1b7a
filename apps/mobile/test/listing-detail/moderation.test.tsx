import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildShopAt, waitForRowNames } from '../support/listing-rows';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';

const shop = buildShopAt(100);

function openDetail(otherListings = []) {
  return renderApp({
    listings: [shop, ...otherListings],
    route: { name: 'ListingDetail', params: { listingId: shop.id } },
  });
}

async function openReportForm(comment: string) {
  const app = await openDetail();
  await pressButton('Report this listing');
  fireEvent.changeText(await screen.findByLabelText('Details (optional)'), comment);
  return app;
}

async function sendReport() {
  await pressButton('It has closed down', 'radio');
  await pressButton('Send report');
}

describe('reporting', () => {
  it('sends the reason and comment of a guest, and returns to the listing', async () => {
    const app = await openReportForm(' Boarded up ');

    await sendReport();

    expect(await screen.findByText('Takeout menu')).toBeOnTheScreen();
    expect([...app.server.state.reports.values()]).toMatchObject([
      { reason: 'closed_down', comment: 'Boarded up' },
    ]);
  });

  it('asks for a reason', async () => {
    await openReportForm('');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('states the limit of the comment', async () => {
    await openReportForm('あ'.repeat(501));

    await sendReport();

    expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  it('files one report when it is sent again after a lost response', async () => {
    const app = await openReportForm('Boarded up');
    app.server.loseResponses('PUT /listings', 2);
    await sendReport();
    await screen.findByText('Check your connection and try again.');

    await pressButton('Send report');

    await waitFor(() => expect(app.services.toast.messages).toEqual(['Report sent. Thank you.']));
    expect(app.server.state.reports.size).toBe(1);
  });

  it('keeps a typed comment when the user declines to discard it', async () => {
    const app = await openReportForm('Boarded up');

    await pressButton('Back');
    await app.answerDialog(false);

    expect(screen.getByDisplayValue('Boarded up')).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  it('hides every listing of the operator from Nearby', async () => {
    const app = await openDetail([buildShopAt(200, { ownerId: shop.ownerId }), buildShopAt(300)]);

    await pressButton('Block this operator');
    await app.answerDialog(true);
    await pressButton('Back');

    await waitForRowNames(['Shop 300']);
  });

  it('changes nothing when the question is declined', async () => {
    const app = await openDetail();

    await pressButton('Block this operator');
    await app.answerDialog(false);

    expect(screen.getByText('Takeout menu')).toBeOnTheScreen();
  });

  it('can be undone on the spot', async () => {
    const app = await openDetail();
    await pressButton('Block this operator');
    await app.answerDialog(true);

    await pressButton('Unblock');

    expect(await screen.findByText('Takeout menu')).toBeOnTheScreen();
  });
});
