import { randomUUID } from 'node:crypto';
import { PHOTO_BYTE_LIMIT } from '@takeout/domain/listing/photo';
import { buildShop } from '@takeout/domain/test/factories';
import { screen } from '@testing-library/react-native';
import { buildPickedImage } from '../../dev/fake-image-picker';
import { FAKE_SETTINGS_URL } from '../../dev/fake-interaction';
import { pressButton } from '../support/press-button';
import { actAsync } from '../support/render-app';
import { renderEditor } from './editor-steps';

function buildPhotos(length: number) {
  return Array.from({ length }, () => ({
    id: randomUUID(),
    url: '/photos/full',
    thumbnailUrl: '/photos/thumbnail',
    blurhash: '00OD:A',
  }));
}

async function renderPhotos({ photos = buildPhotos(0), images = [buildPickedImage()] } = {}) {
  const app = await renderEditor(buildShop({ photos }));
  app.services.imagePicker.result = { kind: 'picked', images };
  return app;
}

describe('adding photos', () => {
  it('shows the progress of each photo until it is saved', async () => {
    const app = await renderPhotos({ images: [buildPickedImage(), buildPickedImage()] });
    const releaseResponses = app.server.holdResponses('PUT /listings');

    await pressButton('Add photos');

    expect(await screen.findByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Photo waiting to upload' })).toBeOnTheScreen();
    await actAsync(releaseResponses);
    expect(await screen.findByRole('button', { name: 'Photo 2' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('retries the one photo that failed', async () => {
    const app = await renderPhotos({ images: [buildPickedImage(), buildPickedImage()] });
    app.server.failRequests('PUT /listings', 'internal_error', 1);
    await pressButton('Add photos');
    await screen.findByRole('button', { name: 'Cover photo' });

    await pressButton('Retry');

    await screen.findByRole('button', { name: 'Photo 2' });
    expect(app.getSavedListing()?.photos).toHaveLength(2);
  });

  it('shows a photo once when its response was lost', async () => {
    const app = await renderPhotos();
    app.server.loseResponses('PUT /listings');

    await pressButton('Add photos');

    await screen.findByRole('button', { name: 'Cover photo' });
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    expect(app.getSavedListing()?.photos).toHaveLength(1);
  });

  it('refuses a seventh photo from a picker that ignores the limit', async () => {
    const app = await renderPhotos({
      photos: buildPhotos(5),
      images: [buildPickedImage(), buildPickedImage()],
    });

    await pressButton('Add photos');

    await screen.findByRole('button', { name: 'Photo 6' });
    expect(
      screen.getByText('A listing holds 6 photos, so the rest weren’t added.'),
    ).toBeOnTheScreen();
    expect(app.server.listRequests('PUT')).toHaveLength(1);
  });

  it('refuses a file of 5 MB without sending it', async () => {
    const app = await renderPhotos({ images: [buildPickedImage({ byteCount: PHOTO_BYTE_LIMIT })] });

    await pressButton('Add photos');

    expect(await screen.findByText('Choose a photo under 5 MB.')).toBeOnTheScreen();
    expect(app.server.listRequests('PUT')).toEqual([]);
  });

  it.each([
    ['invalid_image', 'That file isn’t a photo we can read.'],
    ['image_too_many_pixels', 'That photo is too large. Choose a smaller one.'],
  ] as const)('explains the refusal %s and offers no retry', async (code, message) => {
    const app = await renderPhotos();
    app.server.failRequests('PUT /listings', code);

    await pressButton('Add photos');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('explains a file that the picker cannot read', async () => {
    const app = await renderPhotos();
    app.services.imagePicker.pickImages = () => Promise.reject(new Error('Injected failure'));

    await pressButton('Add photos');

    expect(await screen.findByText(/isn’t a photo we can read/)).toBeOnTheScreen();
  });

  it('leads to the settings when access to photos is denied', async () => {
    const app = await renderPhotos();
    app.services.imagePicker.result = { kind: 'denied' };
    await pressButton('Add photos');

    await pressButton('Open Settings');

    expect(app.services.linking.openedUrls).toEqual([FAKE_SETTINGS_URL]);
  });
});

describe('saved photos', () => {
  it('moves the chosen cover to the front', async () => {
    const photos = buildPhotos(3);
    const app = await renderPhotos({ photos });
    await pressButton('Photo 3');

    await pressButton('Use as cover');

    await app.expectSaved({ photos: [photos[2], photos[0], photos[1]] });
  });

  it('removes a photo after a confirmation', async () => {
    const photos = buildPhotos(2);
    const app = await renderPhotos({ photos });
    await pressButton('Cover photo');
    await pressButton('Remove photo');

    await app.answerDialog(true);

    await app.expectSaved({ photos: [photos[1]] });
  });
});
