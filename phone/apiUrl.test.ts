import { parseApiUrl } from './apiUrl';

const release = { allowHttp: false };

test('a release accepts an https URL', () => {
  expect(parseApiUrl('https://money.example/api', release)).toBe('https://money.example/api');
});

test('a release rejects an http URL', () => {
  expect(() => parseApiUrl('http://money.example', release)).toThrow('must be an https URL');
});

test('a development build accepts an http URL', () => {
  expect(parseApiUrl('http://localhost:4000', { allowHttp: true })).toBe('http://localhost:4000');
});

test('a trailing slash is removed', () => {
  expect(parseApiUrl('https://money.example/', release)).toBe('https://money.example');
});

test.each([undefined, '', 'money.example', 'https://'])('%p is rejected by name', (setting) => {
  expect(() => parseApiUrl(setting, release)).toThrow('WAYPURSE_API_URL');
});
