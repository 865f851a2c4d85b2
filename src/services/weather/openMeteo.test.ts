import { once } from 'node:events';
import { createServer } from 'node:http';

import { createOpenMeteoSource, parseOpenMeteoResponse } from './openMeteo';

const TOKYO = { latitude: 35.6812, longitude: 139.7671 };
const CURRENT = {
  time: 1799539200,
  interval: 900,
  temperature_2m: 48.5,
  relative_humidity_2m: 61,
  wind_speed_10m: 7.2,
  precipitation: 0,
};

let server;
let requests;
let handleRequest;

function replyWith(status, body) {
  handleRequest = (response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

function fetchWeather({ coordinates = TOKYO, signal = new AbortController().signal, apiKey } = {}) {
  const endpoint = `http://127.0.0.1:${server.address().port}/v1/forecast`;
  return createOpenMeteoSource({ fetch, endpoint, apiKey }).fetchCurrentWeather(
    coordinates,
    signal,
  );
}

function getSentQuery() {
  return Object.fromEntries(new URL(requests[0].url, 'http://127.0.0.1').searchParams);
}

beforeEach(async () => {
  requests = [];
  replyWith(200, { current: CURRENT });
  server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a good reply becomes an unclamped reading', async () => {
  expect(await fetchWeather()).toEqual({
    temperatureC: 48.5,
    humidityPct: 61,
    windKmh: 7.2,
    precipitationMmH: 0,
    observedAt: '2027-01-10T00:00:00.000Z',
  });
});

test('0.3 mm in a 900 s interval is 1.2 mm/h', () => {
  expect(
    parseOpenMeteoResponse({ current: { ...CURRENT, precipitation: 0.3 } }).precipitationMmH,
  ).toBeCloseTo(1.2, 10);
});

test('the request has two decimals, the four variables and Unix time', async () => {
  await fetchWeather();

  expect(getSentQuery()).toEqual({
    latitude: '35.68',
    longitude: '139.77',
    current: 'temperature_2m,relative_humidity_2m,wind_speed_10m,precipitation',
    timeformat: 'unixtime',
  });
});

test('latitude and longitude 0 are sent', async () => {
  await fetchWeather({ coordinates: { latitude: 0, longitude: 0 } });

  expect(getSentQuery()).toMatchObject({ latitude: '0.00', longitude: '0.00' });
});

test('a configured API key is sent', async () => {
  await fetchWeather({ apiKey: 'customer-key' });

  expect(getSentQuery().apikey).toBe('customer-key');
});

test('the request forbids caching', async () => {
  await fetchWeather();

  expect(requests[0].headers['cache-control']).toBe('no-store');
});

test.each([
  ['a null variable', 200, { current: { ...CURRENT, temperature_2m: null } }],
  ['a truncated body', 200, '{"latitude":35.68,"longitude":139.77,"curr'],
  ['status 400', 400, { error: true, reason: 'Latitude 35.68 is invalid' }],
  ['status 429', 429, { error: true, reason: 'Daily API request limit exceeded' }],
  ['status 503', 503, { error: true, reason: 'The service is overloaded' }],
])('%s rejects with an error that holds no coordinate', async (_title, status, body) => {
  replyWith(status, body);

  const error = await fetchWeather().catch((caught) => caught);

  expect(error).toBeInstanceOf(Error);
  expect(`${error.message} ${error.cause}`).not.toMatch(/35\.68|139\.77/);
});

test('aborting a hung request closes its connection', async () => {
  const controller = new AbortController();
  const connectionClosed = new Promise((resolve) => {
    handleRequest = (response) => {
      response.on('close', () => resolve(true));
      controller.abort();
    };
  });

  await expect(fetchWeather({ signal: controller.signal })).rejects.toThrow();
  await expect(connectionClosed).resolves.toBe(true);
});
