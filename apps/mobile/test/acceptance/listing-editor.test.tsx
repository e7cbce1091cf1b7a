import { buildShop } from '@takeout/domain/test/factories';
import { screen } from '@testing-library/react-native';
import { renderEditor, toggleSwitch } from '../operator/editor-steps';
import { pressButton } from '../support/press-button';

it('blocks publishing with an error on the perk field when the eco box has no perk', async () => {
  const app = await renderEditor(buildShop({ status: 'draft' }));

  await toggleSwitch('Accept the eco box', true);
  await pressButton('Publish');

  expect(await screen.findByHintText('Enter a perk, or turn the eco box off.')).toBe(
    screen.getByLabelText('Perk for eco box users'),
  );
  expect(app.getSavedListing()?.status).toBe('draft');
});
