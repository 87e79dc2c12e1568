import { getDevSettings, getE2eSettings } from "../../../scripts/services/settings";

describe("getDevSettings", () => {
  it("defaults to PostgreSQL and Redis on localhost", () => {
    expect(getDevSettings({})).toMatchObject({
      databaseUrl: "postgres://localhost/lullwing",
      redisUrl: "redis://localhost:6379/0",
    });
  });

  it("adds PORT_OFFSET to every port", () => {
    expect(getDevSettings({ PORT_OFFSET: "100" }).ports).toEqual({
      api: 8100,
      inbox: 1180,
      metro: 8181,
      preview: 5273,
      smtp: 1125,
    });
  });

  it.each(["abc", "-1", "1.5", "60000"])("rejects PORT_OFFSET=%s", (value) => {
    expect(() => getDevSettings({ PORT_OFFSET: value })).toThrow(`got "${value}"`);
  });
});

describe("getE2eSettings", () => {
  it("uses another database with the same credentials and options", () => {
    const DATABASE_URL = "postgres://ada:secret@localhost:5433/app?sslmode=disable";

    expect(getE2eSettings({ DATABASE_URL }).databaseUrl).toBe(
      "postgres://ada:secret@localhost:5433/app_e2e?sslmode=disable",
    );
  });

  it.each([
    ["redis://localhost", "redis://localhost/8"],
    ["redis://localhost/12", "redis://localhost/4"],
  ])("uses another Redis index than %s", (REDIS_URL, expectedUrl) => {
    expect(getE2eSettings({ REDIS_URL }).redisUrl).toBe(expectedUrl);
  });

  it("shares no port with the development services", () => {
    const ports = [getDevSettings({}), getE2eSettings({})].flatMap((settings) =>
      Object.values(settings.ports),
    );

    expect(new Set(ports).size).toBe(ports.length);
  });
});
