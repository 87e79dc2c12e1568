import { type CSSProperties, useState } from "react";

import type { DeviceName } from "../device/browserStorage";
import type { DeviceSettings } from "../device/deviceSettings";
import { DeviceSwitches } from "./DeviceSwitches";
import type { RunAction } from "./Preview";
import { findDevice, getDeviceUrl, restartDevice } from "./previewActions";
import { usePolledValue } from "./usePolledValue";

const DEVICES = {
  tablet: { title: "Child’s tablet", width: 1180, height: 820 },
  phone: { title: "Parent’s phone", width: 390, height: 844 },
};

type Props = { name: DeviceName; isDisabled: boolean; runAction: RunAction };

export function DeviceColumn({ name, isDisabled, runAction }: Props) {
  const { title, width, height } = DEVICES[name];
  const [scale, setScale] = useState(1);
  const settings = usePolledValue(name, () => findDevice(name)?.getSettings() ?? null);
  const lock = usePolledValue(
    `${name}Lock`,
    () => findDevice(name)?.dependencies.screenTime.getActiveLock() ?? null,
  );
  const frameStyle: CSSProperties = { width, height, scale: String(scale) };

  function observeScreenWidth(screen: HTMLDivElement) {
    const observer = new ResizeObserver(() => setScale(screen.clientWidth / width));
    observer.observe(screen);
    return () => observer.disconnect();
  }

  function updateSettings(changes: Partial<DeviceSettings>) {
    runAction(async () => findDevice(name)?.updateSettings(changes));
  }

  return (
    <section className={`device ${name}`} aria-label={title}>
      <header>
        <h2>{title}</h2>
        <button disabled={isDisabled} onClick={() => runAction(() => restartDevice(name))}>
          Restart app
        </button>
      </header>
      <div className="bezel">
        <div className="screen" ref={observeScreenWidth} style={{ aspectRatio: width / height }}>
          <iframe name={name} title={title} src={getDeviceUrl(name)} style={frameStyle} />
          {settings?.isScreenOn === false && <div className="cover dark">Screen off</div>}
          {settings?.isScreenOn && !settings.isAppOpen && (
            <div className="cover">
              <strong>{lock?.title ?? "Another app is open"}</strong>
              {lock?.body}
              <button onClick={() => updateSettings({ isAppOpen: true })}>
                {lock?.actionLabel ?? "Open Lullwing"}
              </button>
            </div>
          )}
        </div>
      </div>
      {settings && <DeviceSwitches name={name} settings={settings} onChange={updateSettings} />}
    </section>
  );
}
