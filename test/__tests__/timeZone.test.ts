import { setTimeZone } from '../timeZone';

function getLocalMidnight(): string {
  return new Date(2026, 0, 15).toISOString();
}

describe('setTimeZone', () => {
  beforeAll(() => setTimeZone('Asia/Tokyo'));

  it('switches the time zone of Date', () => {
    setTimeZone('America/New_York');

    expect(getLocalMidnight()).toBe('2026-01-15T05:00:00.000Z');
  });

  it("restores the describe block's time zone after a test", () => {
    expect(getLocalMidnight()).toBe('2026-01-14T15:00:00.000Z');
  });

  it('rejects an unknown time zone', () => {
    expect(() => setTimeZone('Europe/Nowhere')).toThrow('Invalid time zone');
  });
});
