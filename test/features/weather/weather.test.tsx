import { fireEvent, screen } from "@testing-library/react-native";

import { WEATHER_TIMEOUT_MS } from "../../../src/core/weather/fetchLocalWeather";
import { WeatherBadge, WeatherPermissionCard } from "../../../src/features/weather";
import { HOUR_MS, MINUTE_MS } from "../../support/builders";
import { renderOnDevice, runAndRender } from "../../support/renderOnDevice";
import { startChildTablet, type TestDevice } from "../../support/TestDevice";

let device: TestDevice;

beforeEach(async () => {
  device = await startChildTablet();
});

function queryBadge() {
  return screen.queryByLabelText(/^Weather: /);
}

function getRequestCount(): number {
  return device.dependencies.weatherSource.requestedCoordinates.length;
}

function advanceClock(durationMs: number): Promise<void> {
  return runAndRender(() => device.advance(durationMs));
}

describe("WeatherBadge", () => {
  test.each([
    ["celsius", 18.4, "18°"],
    ["celsius", -0.2, "0°"],
    ["fahrenheit", 18.4, "65°"],
  ])("in %s shows %d °C as %s", async (temperatureUnit, tempC, expectedText) => {
    Object.assign(device.dependencies, { temperatureUnit });
    device.dependencies.weatherSource.weather = { tempC, condition: "rain" };

    await renderOnDevice(device, <WeatherBadge />);

    expect(screen.getByLabelText(/^Weather: rainy/)).toHaveTextContent(
      new RegExp(`[^-]${expectedText}$`),
    );
  });

  test("sends coordinates rounded to one decimal, and only to the weather source", async () => {
    await renderOnDevice(device, <WeatherBadge />);
    await advanceClock(MINUTE_MS);

    expect(device.dependencies.weatherSource.requestedCoordinates).toEqual([
      { latitude: 51.5, longitude: -2.6 },
    ]);
    expect(JSON.stringify(device.server.requests)).not.toMatch(/latitude|51\.[45]/);
  });

  test("is hidden, and does not prompt, without location permission", async () => {
    device.dependencies.locationSource.permission = "undetermined";

    await renderOnDevice(device, <WeatherBadge />);

    expect(queryBadge()).toBeNull();
    expect(device.dependencies.locationSource.permissionRequestCount).toBe(0);
  });

  test.each(["failure", "timeout"] as const)(
    "is hidden after a refresh ends in a %s",
    async (outcome) => {
      await renderOnDevice(device, <WeatherBadge />);
      device.dependencies.weatherSource.outcome = outcome;

      await advanceClock(30 * MINUTE_MS);
      await advanceClock(WEATHER_TIMEOUT_MS);

      expect(queryBadge()).toBeNull();
    },
  );

  test.each(["success", "failure"] as const)("waits 30 minutes after a %s", async (outcome) => {
    device.dependencies.weatherSource.outcome = outcome;
    await renderOnDevice(device, <WeatherBadge />);

    await advanceClock(29 * MINUTE_MS);
    expect(getRequestCount()).toBe(1);
    await advanceClock(MINUTE_MS);

    expect(getRequestCount()).toBe(2);
  });

  test("is hidden on return to the app after location was revoked", async () => {
    const { lifecycle, locationSource } = device.dependencies;
    await renderOnDevice(device, <WeatherBadge />);
    await runAndRender(() => lifecycle.setInForeground(false));

    locationSource.permission = "denied";
    await runAndRender(() => lifecycle.setInForeground(true));

    expect(queryBadge()).toBeNull();
  });

  test("is hidden after a restart when location was revoked", async () => {
    await renderOnDevice(device, <WeatherBadge />);
    await screen.unmount();
    device.dependencies.locationSource.permission = "denied";
    await device.restart();

    await renderOnDevice(device, <WeatherBadge />);

    expect(queryBadge()).toBeNull();
  });

  test("two badges share one request", async () => {
    await renderOnDevice(device, [<WeatherBadge key="home" />, <WeatherBadge key="break" />]);

    expect(getRequestCount()).toBe(1);
  });

  test("shows the stored weather after a restart without a new request", async () => {
    await renderOnDevice(device, <WeatherBadge />);
    await screen.unmount();
    await device.restart();

    await renderOnDevice(device, <WeatherBadge />);

    expect(queryBadge()).toBeOnTheScreen();
    expect(getRequestCount()).toBe(1);
  });

  test("makes no request in the background, and hides weather older than 3 hours", async () => {
    await renderOnDevice(device, <WeatherBadge />);
    await runAndRender(() => device.dependencies.lifecycle.setInForeground(false));

    await advanceClock(3 * HOUR_MS + MINUTE_MS);

    expect(getRequestCount()).toBe(1);
    expect(queryBadge()).toBeNull();
  });
});

describe("WeatherPermissionCard", () => {
  async function renderCardAndBadge() {
    device.dependencies.locationSource.permission = "undetermined";
    await renderOnDevice(device, [
      <WeatherPermissionCard key="card" />,
      <WeatherBadge key="badge" />,
    ]);
  }

  async function requestPermission() {
    await fireEvent.press(screen.getByRole("button", { name: "Show the weather" }));
    await runAndRender(() => undefined);
  }

  test("allowing location shows the weather at once", async () => {
    await renderCardAndBadge();

    await requestPermission();

    expect(screen.getByText(/Location is allowed/)).toBeOnTheScreen();
    expect(queryBadge()).toBeOnTheScreen();
  });

  test("a denial is explained", async () => {
    device.dependencies.locationSource.promptResult = "denied";
    await renderCardAndBadge();

    await requestPermission();

    expect(screen.getByText(/Everything else works as usual/)).toBeOnTheScreen();
  });

  test("credits the source of the data", async () => {
    await renderCardAndBadge();

    expect(screen.getByText(/Open-Meteo/)).toBeOnTheScreen();
  });

  test("is absent in a build without a weather source", async () => {
    Object.assign(device.dependencies, { weatherSource: null });

    await renderCardAndBadge();

    expect(screen.queryByText(/weather/i)).toBeNull();
  });
});
