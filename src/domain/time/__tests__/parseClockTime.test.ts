import { parseClockTime } from '../parseClockTime';

describe('parseClockTime', () => {
  it.each([
    '18:41',
    '18.41',
    '18,41',
    '18h41',
    '1841',
    ' 18 : 41 ',
    '18:41:05',
    '6:41 pm',
    '6.41PM',
    '6:41 p.m.',
    '641p',
    '１８：４１',
  ])('reads %j as 18:41', (text) =>
    expect(parseClockTime(text, true)).toEqual({ status: 'valid', isoTime: '18:41' }),
  );

  it.each([
    ['12:04 am', '00:04'],
    ['12:04 pm', '12:04'],
    ['7pm', '19:00'],
    ['06:41', '06:41'],
    ['18:41', '18:41'],
  ])('reads %j as %s on a 12-hour phone', (text, isoTime) => {
    expect(parseClockTime(text, false)).toEqual({ status: 'valid', isoTime });
  });

  it('reads 6:41 as morning on a 24-hour phone', () => {
    expect(parseClockTime('6:41', true)).toEqual({ status: 'valid', isoTime: '06:41' });
  });

  it('reports 6:41 as ambiguous on a 12-hour phone', () => {
    expect(parseClockTime('6:41', false)).toEqual({ status: 'ambiguous' });
  });

  it.each(['', 'dusk', '24:00', '18:60', '18:4', '18:41 am', '0:10 pm', '-6:41'])('rejects %j', (text) => {
    expect(parseClockTime(text, true)).toEqual({ status: 'invalid' });
  });
});
