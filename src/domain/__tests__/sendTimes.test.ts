import { getQuickPicks } from '../sendTimes';

function getSendAt(now, name) {
  const { sendAt } = getQuickPicks(Date.parse(now), 'Europe/Athens').find((pick) => pick.name === name);
  return new Date(sendAt).toISOString();
}

describe('getQuickPicks', () => {
  it('rounds "in one hour" up to five minutes', () => {
    expect(getSendAt('2027-01-11T09:02:10Z', 'inOneHour')).toBe('2027-01-11T10:05:00.000Z');
  });

  it('counts one elapsed hour into the hour that a clock change repeats', () => {
    expect(getSendAt('2027-10-31T00:30:00Z', 'inOneHour')).toBe('2027-10-31T01:30:00.000Z');
  });

  it('keeps 09:00 local time across a clock change', () => {
    expect(getSendAt('2027-03-27T12:00:00Z', 'tomorrowMorning')).toBe('2027-03-28T06:00:00.000Z');
  });

  it('does not offer Monday twice on a Sunday', () => {
    const picks = getQuickPicks(Date.parse('2027-01-10T12:00:00Z'), 'Europe/Athens');

    expect(picks.map(({ name }) => name)).not.toContain('nextMonday');
  });

  it('offers the following Monday on a Monday', () => {
    expect(getSendAt('2027-01-11T05:00:00Z', 'nextMonday')).toBe('2027-01-18T07:00:00.000Z');
  });
});
