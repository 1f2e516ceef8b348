import { parseDateCell } from '../../../src/domain/transfer/dateCells';

describe('parseDateCell', () => {
  test.each([
    '2027-11-30',
    '2027/11/30',
    '20271130',
    '2027-11-30 23:40:00',
    '2027-11-30T23:40:00.000-07:00',
    '30/11/2027',
    '11/30/2027',
    '30.11.27',
    '11/30/2027 11:40 PM',
    'November 30, 2027 at 3:00 PM',
    'mar., 30 nov. 2027 à 15:00',
    '30 Nov 2027',
    '30-nov.-27',
    'November 30th, 2027',
    'Tue, 30 Nov 2027 19:05:15 +0000',
    'mardi 30 novembre 2027',
    '30 de noviembre de 2027',
    '46721',
    '2027-11',
    '11/2027',
    'Nov 2027',
    'Nov-27',
  ])('reads %j as 2027-11-30', text => {
    expect(parseDateCell(text, null)).toBe('2027-11-30');
  });

  test.each([
    ['Mar 15 2027', '2027-03-15'],
    ['2043', '2043-12-31'],
    ['2028-02', '2028-02-29'],
    ['1er août 2027', '2027-08-01'],
    ['31/12/99', '1999-12-31'],
    ['5/5/2027', '2027-05-05'],
  ])('reads %j as %s', (text, expectedDate) => {
    expect(parseDateCell(text, null)).toBe(expectedDate);
  });

  test.each([
    '2027-02-30',
    '2027-13',
    '31/31/2027',
    '03/04/2028',
    '27-11-30',
    '11/27',
    '27-Nov',
    'Nov 27',
    '3 jui 2027',
    'after 2027',
    '1234',
    '12',
    'soon',
  ])('rejects %j', text => {
    expect(parseDateCell(text, null)).toBeNull();
  });

  test('rejects a date that exists only in the other order', () => {
    expect(parseDateCell('11/30/2027', 'dayFirst')).toBeNull();
  });
});
