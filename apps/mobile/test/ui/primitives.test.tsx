import { zodResolver } from '@hookform/resolvers/zod';
import { listingFieldsSchema } from '@takeout/domain/listing/listing-input';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Modal } from 'react-native';
import { FakeSafeAreaProvider } from '../../dev/fake-safe-area-provider';
import { createI18n } from '../../src/i18n/create-i18n';
import { Banner } from '../../src/ui/banner';
import { Button } from '../../src/ui/button';
import { FormTextField } from '../../src/ui/form-text-field';
import { Sheet } from '../../src/ui/sheet';

function renderInProviders(element) {
  render(
    <FakeSafeAreaProvider>
      <I18nextProvider i18n={createI18n('en')}>{element}</I18nextProvider>
    </FakeSafeAreaProvider>,
  );
}

function NameForm() {
  const resolver = zodResolver(listingFieldsSchema.pick({ name: true }));
  const { control, setValue, trigger } = useForm({ resolver, defaultValues: { name: 'Bento' } });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" maxLength={60} />
      <Button label="Suggest" onPress={() => setValue('name', 'Corner Bento')} />
      <Button label="Validate" onPress={trigger} />
    </>
  );
}

describe('FormTextField', () => {
  it('writes nothing back to the input while the user types, so that Japanese conversion continues', () => {
    renderInProviders(<NameForm />);

    fireEvent.changeText(screen.getByLabelText('Name'), 'べんとう');

    const { value, defaultValue, maxLength } = screen.getByLabelText('Name').props;
    expect({ value, defaultValue, maxLength }).toEqual({ defaultValue: 'Bento' });
  });

  it('shows a value that the form sets', async () => {
    renderInProviders(<NameForm />);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Cor');

    fireEvent.press(screen.getByRole('button', { name: 'Suggest' }));

    expect(await screen.findByDisplayValue('Corner Bento')).toBeOnTheScreen();
  });

  it('translates the error code of its field', async () => {
    renderInProviders(<NameForm />);
    fireEvent.changeText(screen.getByLabelText('Name'), '　');

    fireEvent.press(screen.getByRole('button', { name: 'Validate' }));

    expect(await screen.findByRole('alert')).toHaveTextContent('This is required.');
  });
});

it('ignores presses on a busy button', () => {
  const onPress = jest.fn();
  renderInProviders(<Button label="Save" isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

it('closes a sheet on the back action of Android', () => {
  const onClose = jest.fn();
  renderInProviders(
    <Sheet isOpen title="Filters" onClose={onClose}>
      {null}
    </Sheet>,
  );

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('announces an error banner to screen readers', () => {
  renderInProviders(<Banner tone="error" message="Couldn’t save." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Couldn’t save.');
});
