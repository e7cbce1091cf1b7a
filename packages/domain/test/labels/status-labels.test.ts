import { describe, expect, it } from 'vitest';
import { getStatusLabel } from '../../src/labels/status-labels';
import { getOpenStatus } from '../../src/status/open-status';
import { parseJapanTime } from '../../src/time/japan-time';
import { buildDailyHours, buildShop, buildStop, buildTruck, MONDAY, TODAY } from '../factories';

function getLabel(listing, dateTime, locale = 'en') {
  const now = parseJapanTime(dateTime);
  return getStatusLabel(getOpenStatus(listing, now), now, locale);
}

function getRowText(listing, dateTime, locale = 'en') {
  const { word, detail } = getLabel(listing, dateTime, locale);
  return detail ? `${word} · ${detail}` : word;
}

const lunchAndDinnerShop = buildShop({
  hours: buildDailyHours(['09:00', '14:00'], ['19:00', '01:00']),
});

describe('a shop', () => {
  it.each([
    ['12:00', 'Open · until 14:00', '営業中 · 14:00まで'],
    ['13:40', 'Closes in 20 min', 'あと20分で終了'],
    ['13:59:30', 'Closes in 1 min', 'あと1分で終了'],
    ['16:00', 'Closed · opens 19:00', '営業時間外 · 19:00から'],
    ['08:59:30', 'Closed · opens 09:00', '営業時間外 · 09:00から'],
    ['00:15', 'Open · until 01:00', '営業中 · 01:00まで'],
  ])('at %s reads "%s"', (time, english, japanese) => {
    expect(getRowText(lunchAndDinnerShop, `${TODAY} ${time}`)).toBe(english);
    expect(getRowText(lunchAndDinnerShop, `${TODAY} ${time}`, 'ja')).toBe(japanese);
  });

  it('names tomorrow after the last interval of the day', () => {
    const shop = buildShop({ hours: buildDailyHours(['10:00', '18:00']) });

    expect(getRowText(shop, `${TODAY} 18:25`)).toBe('Closed · opens tomorrow 10:00');
  });

  it('stays open into a day that has no hours', () => {
    const shop = buildShop({ hours: { [MONDAY]: [{ open: '19:00', close: '04:00' }] } });

    expect(getRowText(shop, `${TODAY} 02:00`)).toBe('Open · until 04:00');
  });

  it('names the day on which a closure ends', () => {
    const shop = { ...lunchAndDinnerShop, closures: ['2027-01-10', '2027-01-11', '2027-01-12'] };

    expect(getRowText(shop, '2027-01-11 08:00')).toBe('Closed today · opens Wed 09:00');
    expect(getRowText(shop, '2027-01-11 08:00', 'ja')).toBe('本日休業 · 水曜09:00から');
  });

  it.each([
    [buildDailyHours(['10:00', '24:00']), 'Open · until 24:00'],
    [buildDailyHours(['00:00', '24:00']), 'Open · 24 hours'],
    [{}, 'Hours not listed'],
  ])('describes special hours (%#)', (hours, expected) => {
    expect(getRowText(buildShop({ hours }), `${TODAY} 12:00`)).toBe(expected);
  });

  it('names the next interval when sold out', () => {
    const soldOutUntil = parseJapanTime(`${TODAY} 14:00`).toISOString();

    const label = getLabel({ ...lunchAndDinnerShop, soldOutUntil }, `${TODAY} 12:00`);

    expect(label).toMatchObject({ tone: 'error', word: 'Sold out', detail: 'opens 19:00' });
  });

  it.each([
    ['12:00', 'until 14:00, again from 19:00'],
    ['13:40', 'again from 19:00'],
  ])('adds the reopening time to the full detail at %s', (time, expected) => {
    expect(getLabel(lunchAndDinnerShop, `${TODAY} ${time}`).fullDetail).toBe(expected);
  });

  it.each([
    ['12:00', 'open'],
    ['13:40', 'warning'],
    ['16:00', 'neutral'],
  ])('at %s has the tone %s', (time, expected) => {
    expect(getLabel(lunchAndDinnerShop, `${TODAY} ${time}`).tone).toBe(expected);
  });
});

describe('a truck', () => {
  it('names its next stop on a day without one', () => {
    const truck = buildTruck({ stops: [buildStop({ date: '2027-01-14', placeName: 'Ebisu' })] });

    expect(getLabel(truck, `${TODAY} 12:00`)).toMatchObject({
      word: 'No stop today',
      fullDetail: 'Next: Thu 11:00, Ebisu',
    });
  });

  it('is finished after its last stop of the day', () => {
    expect(getLabel(buildTruck(), `${TODAY} 14:00`)).toMatchObject({
      word: 'Finished for today',
      fullDetail: null,
    });
  });
});
