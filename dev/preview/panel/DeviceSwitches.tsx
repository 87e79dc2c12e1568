import { BILLING_OUTCOMES } from "../../fakes/FakeBilling";
import type { DeviceName } from "../device/browserStorage";
import type { DeviceSettings } from "../device/deviceSettings";

type Switch = {
  [Key in keyof DeviceSettings]: { key: Key; label: string; values: DeviceSettings[Key][] };
}[keyof DeviceSettings];

const COMMON_SWITCHES: Switch[] = [
  { key: "isOnline", label: "Network", values: [true, false] },
  { key: "isScreenOn", label: "Screen", values: [true, false] },
  { key: "isAppOpen", label: "App in front", values: [true, false] },
  { key: "pushDelivery", label: "Push", values: ["instant", "delayed", "never"] },
  { key: "billingOutcome", label: "Store", values: [...BILLING_OUTCOMES] },
];
const SWITCHES: Record<DeviceName, Switch[]> = {
  phone: COMMON_SWITCHES,
  tablet: [
    ...COMMON_SWITCHES,
    { key: "authorisation", label: "Authorisation", values: ["granted", "denied", "unsupported"] },
    { key: "notifications", label: "Notifications", values: ["granted", "denied"] },
    { key: "promptAnswer", label: "Prompt answer", values: ["granted", "denied"] },
    { key: "locationPermission", label: "Location", values: ["granted", "denied", "undetermined"] },
    { key: "weatherOutcome", label: "Weather", values: ["success", "failure", "timeout"] },
  ],
};

function formatValue(value: Switch["values"][number]): string {
  if (typeof value === "boolean") {
    return value ? "on" : "off";
  }
  return String(value);
}

type Props = {
  name: DeviceName;
  settings: DeviceSettings;
  onChange: (changes: Partial<DeviceSettings>) => void;
};

export function DeviceSwitches({ name, settings, onChange }: Props) {
  return (
    <div className="switches">
      {SWITCHES[name].map(({ key, label, values }) => (
        <div key={key} role="group" aria-label={label}>
          <span>{label}</span>
          <div className="segments">
            {values.map((value) => (
              <button
                key={String(value)}
                aria-pressed={settings[key] === value}
                onClick={() => onChange({ [key]: value })}
              >
                {formatValue(value)}
              </button>
            ))}
          </div>
        </div>
      ))}
    </div>
  );
}
