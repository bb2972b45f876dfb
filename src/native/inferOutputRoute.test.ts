import { inferOutputRoute } from './inferOutputRoute';

it.each([
  ['Speaker', 'speaker'],
  ['Headphones', 'wired'],
  ['USBAudio', 'wired'],
  ['BluetoothA2DPOutput', 'bluetooth'],
])('maps the iOS port %s to %s', (category, expectedRoute) => {
  expect(inferOutputRoute([{ category }])).toBe(expectedRoute);
});

it.each([
  ['Other (18)', 'speaker'],
  ['Bluetooth SCO', 'speaker'],
  ['Wired Headset', 'wired'],
  ['Other (11)', 'wired'],
  ['Other (22)', 'wired'],
  ['Bluetooth A2DP', 'bluetooth'],
  ['Other (26)', 'bluetooth'],
])("maps %s beside Android's built-in outputs to %s", (category, expectedRoute) => {
  const outputs = [
    { category: 'Built-in Earpiece' },
    { category: 'Built-in Speaker' },
    { category },
  ];

  expect(inferOutputRoute(outputs)).toBe(expectedRoute);
});
