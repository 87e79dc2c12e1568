import { ApiError } from "../api/ApiError";
import { type ApiClient, getResponseData } from "../api/client";
import type { TabletConfig } from "../api/types";
import type { PinGuard } from "../pin/PinGuard";
import type { ServiceContext } from "../services/types";
import { addNotice } from "../tablet/notices";
import {
  pendingScheduleAtom,
  type SettingsStore,
  tabletSettingsAtom,
} from "../tablet/SettingsStore";

function isRejection(error: unknown): boolean {
  return error instanceof ApiError && !error.isTransient && error.status !== 401;
}

/** Uploads the schedule and PIN saved on the tablet, and downloads the server's settings. */
export class SettingsSync {
  constructor(
    private readonly context: ServiceContext,
    private readonly api: ApiClient,
    private readonly settings: SettingsStore,
    private readonly pinGuard: PinGuard,
  ) {}

  async synchronise(): Promise<void> {
    const childId = this.context.store.get(tabletSettingsAtom)?.child.id;
    if (childId) {
      await this.uploadPin(childId);
      await this.uploadSchedule(childId);
    }
    await this.downloadConfig();
  }

  async applyConfig({ pinHash, pinSalt, ...settings }: TabletConfig): Promise<void> {
    // The PIN is saved first: the settings' `configVersion` marks the download as complete.
    if (pinHash && pinSalt) {
      await this.pinGuard.applyServerPin({ pinHash, pinSalt });
    }
    await this.settings.applyServerSettings(settings);
  }

  private async downloadConfig(): Promise<void> {
    await this.applyConfig(await getResponseData(this.api.GET("/api/v1/tablet/config")));
  }

  private async uploadPin(childId: string): Promise<void> {
    const hashedPin = this.pinGuard.getPendingUpload();
    if (hashedPin) {
      await this.api.PUT("/api/v1/children/{childId}/pin", {
        params: { path: { childId } },
        body: hashedPin,
      });
      await this.pinGuard.confirmUpload(hashedPin);
    }
  }

  private async uploadSchedule(childId: string): Promise<void> {
    const schedule = this.context.store.get(pendingScheduleAtom);
    if (!schedule) {
      return;
    }
    try {
      const savedSchedule = await getResponseData(
        this.api.PUT("/api/v1/children/{childId}/schedule", {
          params: { path: { childId } },
          body: schedule,
        }),
      );
      await this.settings.confirmSchedule(schedule, savedSchedule);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      // Downloading first takes the tablet straight to the newer values, not through the old ones.
      await this.downloadConfig();
      await addNotice(this.context, "scheduleRejected");
      await this.settings.discardPendingSchedule();
    }
  }
}
