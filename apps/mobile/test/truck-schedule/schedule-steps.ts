import type { ScheduleStop } from '@takeout/domain/stops/schedule-stop';
import { buildTruck } from '@takeout/domain/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { FAKE_PICKER_TEST_ID } from '../../dev/fake-date-time-picker';
import { pressButton } from '../support/press-button';
import { actAsync, renderApp, type RenderAppOptions } from '../support/render-app';

/** Opens the schedule of the user's own truck. */
export async function openSchedule(stops: ScheduleStop[], options: RenderAppOptions = {}) {
  const truck = buildTruck({ stops });
  const route = { name: 'TruckSchedule', params: { listingId: truck.id } } as const;
  const app = await renderApp({ ownListings: [truck], route, ...options });
  await screen.findByRole('button', { name: 'Add stop' });
  return {
    ...app,
    reopenSchedule: () => app.restart(route),
    listSavedStops: () => app.server.state.listings.get(truck.id)?.stops ?? [],
  };
}

export async function pickValue(field: 'Date' | 'Start' | 'End', value: string) {
  await pressButton(new RegExp(`^${field}, `));
  await actAsync(() => fireEvent(screen.getByTestId(FAKE_PICKER_TEST_ID), 'confirm', value));
}

export async function toggleDays(...names: string[]) {
  for (const name of names) {
    await actAsync(() => fireEvent.press(screen.getByRole('checkbox', { name })));
  }
}

export async function typePlaceName(text: string) {
  const field = await screen.findByLabelText('Place name');
  await actAsync(() => fireEvent.changeText(field, text));
}

export async function waitForSchedule() {
  await screen.findByRole('button', { name: 'Next week' });
}
