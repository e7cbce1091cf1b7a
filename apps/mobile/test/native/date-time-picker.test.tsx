import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { FakeSafeAreaProvider } from '../../dev/fake-safe-area-provider';
import { createI18n } from '../../src/i18n/create-i18n';
import { AndroidDateTimePicker } from '../../src/native/date-time-picker/android-date-time-picker';
import { IosDateTimePicker } from '../../src/native/date-time-picker/ios-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildProps() {
  return {
    mode: 'date',
    value: '2027-01-12',
    title: 'Date',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  } as const;
}

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  const getDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

  it('confirms the chosen date', () => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    getDialog().onValueChange({}, new Date(2027, 1, 3));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-02-03');
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', (eventName) => {
    const props = buildProps();
    render(<AndroidDateTimePicker {...props} />);

    getDialog()[eventName]();

    expect(props.onCancel).toHaveBeenCalled();
  });

  it('does not reset the dialog when its parent renders again', () => {
    render(<AndroidDateTimePicker {...buildProps()} />);

    screen.rerender(<AndroidDateTimePicker {...buildProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    render(<AndroidDateTimePicker {...buildProps()} />).unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('iOS', () => {
  function renderPicker() {
    const props = buildProps();
    render(
      <I18nextProvider i18n={createI18n('en')}>
        <IosDateTimePicker {...props} />
      </I18nextProvider>,
      { wrapper: FakeSafeAreaProvider },
    );
    fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, new Date(2027, 1, 3));
    return props;
  }

  it("confirms the spinner's date with Done", () => {
    const { onConfirm } = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([['2027-02-03']]);
  });

  it("discards the spinner's date when the sheet is closed", () => {
    const { onConfirm, onCancel } = renderPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
