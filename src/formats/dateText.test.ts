import { parseDateText } from './dateText';

test.each([
  ['1990-05-21', '1990-05-21'],
  ['1990-05-31T00:00:00Z', '1990-05-31'],
  ['19900521', '1990-05-21'],
  ['1990/5/21 0:00', '1990-05-21'],
  ['1990.5.21', '1990-05-21'],
  ['1990年5月21日', '1990-05-21'],
  ['１９９０－０５－２１', '1990-05-21'],
  ['21 May 1990', '1990-05-21'],
  ['21-May-90', '1990-05-21'],
  ['3-Sept-05', '2005-09-03'],
  ['Monday, May 21st, 1990', '1990-05-21'],
  ['33014', '1990-05-21'],
  ['--0521', '--05-21'],
  ['--02-29', '--02-29'],
  ['1604-05-21', '--05-21'],
  ['5月21日', '--05-21'],
  ['May 21', '--05-21'],
  ['21st of May', '--05-21'],
])('reads %s as %s under both orders', (text, expectedDate) => {
  expect(parseDateText(text)).toEqual({ dayFirst: expectedDate, monthFirst: expectedDate });
});

test.each(['1990', 'May 1990', 'May-90', '1990.5', '5.1', '1990-02-30', '21 Mayo 1990', 'soon'])(
  'reads no date in %s',
  (text) => {
    expect(parseDateText(text)).toEqual({ dayFirst: null, monthFirst: null });
  },
);

test('gives both readings of an ambiguous date', () => {
  expect(parseDateText('03/04/1990')).toEqual({ dayFirst: '1990-04-03', monthFirst: '1990-03-04' });
});

test('gives one reading when the day is past 12', () => {
  expect(parseDateText('21.05.1990')).toEqual({ dayFirst: '1990-05-21', monthFirst: null });
});
