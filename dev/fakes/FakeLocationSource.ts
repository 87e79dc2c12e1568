import type { Coordinates, LocationSource } from "../../src/core/weather/types";

export type LocationPermission = "granted" | "denied" | "undetermined";

export class FakeLocationSource implements LocationSource {
  permission: LocationPermission = "granted";
  /** The user's answer to the prompt, which appears only while `permission` is "undetermined". */
  promptResult: "granted" | "denied" = "granted";
  coordinates: Coordinates = { latitude: 51.4545, longitude: -2.5879 };
  permissionRequestCount = 0;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    if (this.permission === "undetermined") {
      this.permission = this.promptResult;
    }
    return this.permission === "granted";
  }

  async getCoordinates(): Promise<Coordinates | null> {
    return this.permission === "granted" ? this.coordinates : null;
  }
}
