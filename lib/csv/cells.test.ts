import { format } from 'date-fns/format';
import fc from 'fast-check';

import {
  calendarDateOf,
  type DateOrder,
  readDay,
  splitDateCell,
  splitTimeCell,
} from './date-cells';
import { findDateOrder } from './date-order';
import { markShownBy, readMeasurement, readNumber } from './number-cells';

function read(cell: string, order: DateOrder = 'dmy') {
  const { date, time } = splitDateCell(cell);
  const day = readDay(date, order);
  return day === null ? null : [calendarDateOf(day), time];
}

describe('dates', () => {
  const spellings: [string, DateOrder][] = [
    ["yyyy-MM-dd'T'HH:mm:ss.SSS", 'mdy'],
    ['yyyy/M/d H:mm', 'dmy'],
    ['yyyyMMdd HH:mm', 'dmy'],
    ['yy-MM-dd HH:mm', 'ymd'],
    ['dd/MM/yyyy, HH:mm', 'dmy'],
    ['d.M.yyyy H.mm.ss', 'dmy'],
    ['HH:mm dd-MM-yy', 'dmy'],
    ['M/d/yy h:mm:ss a', 'mdy'],
    ['M/d/yyyy h:mm\u202faaaa', 'mdy'],
    ['dd-MMM-yy HH:mm', 'mdy'],
    ["EEEE, MMMM do, yyyy 'at' h:mmaaa", 'dmy'],
    ['EEE MMM d HH:mm:ss yyyy', 'dmy'],
    ['yyyy年M月d日 HH:mm', 'dmy'],
    ["yyyy-MM-dd HH:mm:ss 'CEST'", 'dmy'],
  ];

  test.each(spellings)('any moment spelt %s comes back', (spelling, order) => {
    const moments = fc.date({
      min: new Date(1990, 0),
      max: new Date(2060, 0),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(moments, (at) => {
        expect(read(format(at, spelling), order)).toEqual([
          format(at, 'yyyy-MM-dd'),
          at.getHours() * 60 + at.getMinutes(),
        ]);
      }),
    );
  });

  test.each(['31/02/2027', '2027-13-01', '2027-03-01 25:00', 'March 2027', '5 Mar', '37.5', ''])(
    '%p is no date',
    (cell) => {
      expect(read(cell)).toBeNull();
    },
  );

  test('only Unix time and a zero offset are UTC', () => {
    const cells = ['1803974400', '1803974400000', '2027-03-02T08:00Z', '2027-03-02 08:00+00:00'];
    for (const cell of cells)
      expect(splitDateCell(cell)).toEqual({ date: '2027-03-02', time: 480, utc: true });
    expect(splitDateCell('2027-03-02T08:00:00-05:00')).toEqual({
      date: '2027-03-02',
      time: 480,
      utc: false,
    });
  });

  test('a column of times may use a point', () => {
    expect(splitTimeCell('8.05', false).time).toBe(485);
  });

  test.each([
    [['13/01/2027', '02/03/2027'], false, 'dmy'],
    [['01/13/27', '02/03/27', '99/99/27'], false, 'mdy'],
    [['13/01/2027', '01/13/2027'], false, undefined],
    [['02/03/2027', '03/03/2027'], false, undefined],
    [['02/03/2027', '03/03/2027'], true, 'dmy'],
    [['27/03/14', '27/03/15'], true, 'ymd'],
    [['02/03/2027'], true, undefined],
    [['03/03/2027'], true, 'dmy'],
  ])('the order of %j, as a log: %p, is %p', (cells, continuous, order) => {
    expect(findDateOrder(cells, continuous).order).toBe(order);
  });
});

describe('numbers', () => {
  test.each([
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
    ['de-CH', 'CHF'],
    ['en-IN', 'INR'],
    ['pt-BR', 'BRL'],
    ['sv-SE', 'SEK'],
  ])('any amount comes back as %s writes it', (locale, currency) => {
    const money = new Intl.NumberFormat(locale, { style: 'currency', currency });
    fc.assert(
      fc.property(fc.integer(), (hundredths) => {
        const cell = money.format(hundredths / 100);
        expect(readNumber(cell, markShownBy([cell])!)).toBe(hundredths / 100);
      }),
    );
  });

  test('a measurement has decimals and never thousands', () => {
    expect(['100,000', '37.500', ' 99.5 °F', '51 %RH', '−3,5℃'].map(readMeasurement)).toEqual([
      100, 37.5, 99.5, 51, -3.5,
    ]);
  });

  test.each(['', 'NaN', 'Infinity', '#DIV/0!', 'about 5', '0x10', '5-6', '1.2.3'])(
    '%p is no number',
    (cell) => {
      expect([readMeasurement(cell), readNumber(cell, '.')]).toEqual([null, null]);
    },
  );
});
