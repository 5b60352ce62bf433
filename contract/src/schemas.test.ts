import {
  alertPrefSchema,
  dayRangeSchema,
  geofenceSchema,
  personSchema,
  verifySchema,
} from '.';

const person = [
  personSchema,
  { phone: '+12025550100', displayName: 'Member 1' },
];
const code = [verifySchema, { phone: '+12025550100', code: '123456' }];
const fence = [
  geofenceSchema,
  { affiliationId: 'a', name: 'Depot', latitude: 0, longitude: 0 },
];
const quiet = [alertPrefSchema, { quietStart: '22:00', quietEnd: '07:00' }];
const range = [dayRangeSchema, { from: '2030-01-01', to: '2030-01-01' }];

test.each([
  ['displayName', ' Member\t\u00a01\n', 'Member 1', person],
  ['displayName', '😀'.repeat(50), '😀'.repeat(50), person],
  ['displayName', 'e\u0301'.repeat(50), 'é'.repeat(50), person],
  ['phone', '00 1 202 555 0100', '+12025550100', person],
  ['code', '０１２ 345', '012345', code],
  ['name', 'x'.repeat(60), 'x'.repeat(60), fence],
  ['radiusM', 100, 100, fence],
  ['radiusM', '5 km', 5000, fence],
  ['latitude', '90 S', -90, fence],
  ['longitude', 180, 180, fence],
  ['quietEnd', '7', '07:00', quiet],
  ['to', '2030/4/2', '2030-04-02', range],
])('%s takes %j as %j', (field, typed, value, [schema, valid]) => {
  expect(schema.validateSync({ ...valid, [field]: typed })[field]).toBe(value);
});

test.each([
  ['displayName', '  ', '1–50', person],
  ['displayName', '\u200b', '1–50', person],
  ['displayName', 'x'.repeat(51), '1–50', person],
  ['displayName', 'a\0', 'cannot be shown', person],
  ['displayName', 'a\ud83d', 'cannot be shown', person],
  ['phone', '202 555 0100', 'country code', person],
  ['code', '12345', '6-digit', code],
  ['name', 'x'.repeat(61), '1–60', fence],
  ['radiusM', 99, '100–5,000', fence],
  ['radiusM', '5,001', '100–5,000', fence],
  ['radiusM', '', '100–5,000', fence],
  ['radiusM', '250,5', 'whole number', fence],
  ['latitude', 90.001, '−90 to 90', fence],
  ['latitude', '', '−90 to 90', fence],
  ['longitude', '181 W', '−180 to 180', fence],
  ['quietStart', ' ', 'both', quiet],
  ['quietEnd', '10 pm', 'another time', quiet],
  ['quietEnd', 'late', 'such as 22:00', quiet],
  ['to', '2030-04-03', 'at most 92', range],
  ['to', '2029-12-31', 'before the first', range],
  ['to', '02/01/2030', 'YYYY-MM-DD', range],
])('%s refuses %j, saying %j', async (path, typed, cause, [schema, valid]) => {
  const { inner } = await schema
    .validate({ ...valid, [path]: typed }, { abortEarly: false })
    .catch(error => error);
  expect(inner[0]).toMatchObject({
    path,
    message: expect.stringContaining(cause),
  });
});

test('blank quiet hours mean none', () => {
  expect(
    alertPrefSchema.validateSync({ quietStart: '', quietEnd: ' ' }),
  ).toEqual({ quietStart: null, quietEnd: null });
});
