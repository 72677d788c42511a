import { setTimeZone } from '../../../../test/timeZone';
import { getQueryRange, toActivityReadings } from '../dailyTotals';

describe('getQueryRange', () => {
  it('spans 23 hours when daylight saving time begins', () => {
    setTimeZone('America/New_York');

    expect(getQueryRange('2026-03-08', '2026-03-08')).toEqual({
      startDate: new Date('2026-03-08T05:00Z'),
      endDate: new Date('2026-03-09T04:00Z'),
    });
  });

  it('spans 25 hours when daylight saving time ends', () => {
    setTimeZone('America/New_York');

    expect(getQueryRange('2026-11-01', '2026-11-01')).toEqual({
      startDate: new Date('2026-11-01T04:00Z'),
      endDate: new Date('2026-11-02T05:00Z'),
    });
  });

  it('starts a day early when the first date has no midnight', () => {
    setTimeZone('America/Santiago');

    expect(getQueryRange('2024-09-08', '2024-09-09').startDate).toEqual(
      new Date('2024-09-07T00:00-04:00')
    );
  });
});

describe('toActivityReadings', () => {
  it('rounds a fractional step count', () => {
    const readings = toActivityReadings('2026-06-10', '2026-06-10', {
      steps: new Map([['2026-06-10', 8999.6]]),
      activeKcal: new Map(),
      distanceKm: new Map(),
    });

    expect(readings[0]?.steps).toBe(9000);
  });

  it('ignores a total outside the range', () => {
    const readings = toActivityReadings('2026-06-10', '2026-06-10', {
      steps: new Map([['2026-06-09', 500]]),
      activeKcal: new Map(),
      distanceKm: new Map(),
    });

    expect(readings).toEqual([
      { date: '2026-06-10', steps: null, activeKcal: null, distanceKm: null },
    ]);
  });
});
