import { countDays, parseDay } from './days';
import { searchForm } from './text';
import {
  parseClockTime,
  parseDegrees,
  parseMetres,
  parsePhone,
} from './typedInput';

test.each([
  ['+1 (202) 555-0100', '+12025550100'],
  ['001.202.555.0100', '+12025550100'],
  ['＋１２０２５５５０１００', '+12025550100'],
  ['\u202a+1\u00a0202\u2011555\u20130100\u202c\n', '+12025550100'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['0044 07700 900123', '+447700900123'],
  ['+٤٤٢٠٧٩٤٦٠٩٥٨', '+442079460958'],
  // In Italy the 0 is part of the number.
  ['+39 06 0000 0000', '+390600000000'],
  ['202 555 0100', null],
  ['+1 202 555 010', null],
  ['+1 202 555 O100', null],
  ['+1 202 555 0100 x12', null],
  ['', null],
])('the number %j is %j', (typed, number) => {
  expect(parsePhone(typed)).toBe(number);
});

test.each([
  [' 300 ', 300],
  ['300m', 300],
  ['３００ Metres', 300],
  ['1,000', 1000],
  ['1.000', 1000],
  ['1\u202f000 m', 1000],
  ['250.0', 250],
  ['1.5 km', 1500],
  ['1,1KM', 1100],
  ['300 ft', NaN],
  ['-300', NaN],
  ['km', NaN],
  ['', NaN],
])('the radius %j is %d m', (typed, metres) => {
  expect(parseMetres(typed)).toBe(metres);
});

test.each([
  ['51,5', 'NS', 51.5],
  ['+51.5°', 'NS', 51.5],
  ['33.9 s', 'NS', -33.9],
  ['−0.12', 'EW', -0.12],
  ['0.12° W', 'EW', -0.12],
  ['.5E', 'EW', 0.5],
  ['-33.9 S', 'NS', NaN],
  ['51.5 E', 'NS', NaN],
  ['51.5, -0.12', 'NS', NaN],
  ['', 'NS', NaN],
])('%j on the %s axis is %d degrees', (typed, axis, degrees) => {
  expect(parseDegrees(typed, axis)).toBe(degrees);
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['0930', '09:30'],
  ['9.30', '09:30'],
  ['9h30', '09:30'],
  ['22h', '22:00'],
  ['24:00', '00:00'],
  ['22:00:00', '22:00'],
  ['０９：３０', '09:30'],
  ['9:30 P.M.', '21:30'],
  ['12 am', '00:00'],
  ['12pm', '12:00'],
  ['25:00', null],
  ['9:60', null],
  ['9:5', null],
  ['21:00 am', null],
  ['', null],
])('the time %j is %j', (typed, time) => {
  expect(parseClockTime(typed)).toBe(time);
});

test.each([
  ['2030-06-05', '2030-06-05'],
  [' 2030/6/5 ', '2030-06-05'],
  ['２０３０．６．５', '2030-06-05'],
  ['2028-02-29', '2028-02-29'],
  ['2030-02-29', null],
  ['2030-13-01', null],
  ['05/06/2030', null],
  ['', null],
])('the date %j is %j', (typed, day) => {
  expect(parseDay(typed)).toBe(day);
});

test('a count of days includes both ends and a leap day', () => {
  expect(countDays('2028-02-28', '2028-03-01')).toBe(3);
});

test.each([
  ['E\u0301QUIPE  Nord', 'équipe nord'],
  ['STRASSE', 'Straße'],
  ['İZMİR', 'izmir'],
  ['Łódź', 'lodz'],
  ['ΟΔΟΣ', 'οδός'],
  ['King’s', "king's"],
])('%j and %j are searched alike', (one, other) => {
  expect(searchForm(one)).toBe(searchForm(other));
});
