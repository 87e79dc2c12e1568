import { createHttpWeatherSource } from "../../../src/core/weather/httpWeatherSource";

const MUNICH = { latitude: 48.1, longitude: 11.6 };

function createSource(body: string, status = 200) {
  const requestedUrls: string[] = [];
  const source = createHttpWeatherSource("https://weather.example/", async (request) => {
    requestedUrls.push(request.url);
    return new Response(body, { status });
  });
  return { source, requestedUrls };
}

function buildForecast(temperature: unknown, code: unknown): string {
  return JSON.stringify({
    latitude: 48.1,
    current: { time: "2027-01-10T12:00", temperature_2m: temperature, weather_code: code },
  });
}

test("requests the current temperature and weather code", async () => {
  const { source, requestedUrls } = createSource(buildForecast(3.5, 61));

  await source.fetchWeather(MUNICH);

  expect(requestedUrls).toEqual([
    "https://weather.example/v1/forecast?latitude=48.1&longitude=11.6&current=temperature_2m,weather_code",
  ]);
});

test.each([
  [0, "clear"],
  [3, "cloudy"],
  [45, "fog"],
  [61, "rain"],
  [86, "snow"],
  [99, "storm"],
])("maps WMO code %i to %s", async (code, condition) => {
  const { source } = createSource(buildForecast(3.5, code));

  await expect(source.fetchWeather(MUNICH)).resolves.toEqual({ tempC: 3.5, condition });
});

test.each([
  ["a null temperature", buildForecast(null, 0), /temperature_2m/],
  ["an impossible temperature", buildForecast(900, 0), /temperature_2m/],
  ["an unknown weather code", buildForecast(3, 42), /got 42/],
  ["a missing current block", "{}", /current/],
  ["a body that is not JSON", "<html>", /JSON/],
])("rejects %s", async (_name, body, expectedMessage) => {
  await expect(createSource(body).source.fetchWeather(MUNICH)).rejects.toThrow(expectedMessage);
});

test("rejects an error status", async () => {
  const { source } = createSource(buildForecast(3, 0), 503);

  await expect(source.fetchWeather(MUNICH)).rejects.toThrow("HTTP status 503");
});
