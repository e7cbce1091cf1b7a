import { act, renderHook } from '@testing-library/react-native';
import { useDebouncedValue } from '../../src/ui/use-debounced-value';

it.each([
  { elapsedMs: 299, expectedValue: '' },
  { elapsedMs: 300, expectedValue: 'kama' },
])('is "$expectedValue" $elapsedMs ms after the last change', ({ elapsedMs, expectedValue }) => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(useDebouncedValue, { initialProps: '' });
  rerender('ka');
  act(() => jest.advanceTimersByTime(200));
  rerender('kama');

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedValue);
});
