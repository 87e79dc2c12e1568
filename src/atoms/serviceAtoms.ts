import { atom, useAtomValue } from "jotai";

import type { Services } from "../core/services/createServices";

/** `AppProviders` sets this before the first render. */
export const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get): Services => {
  const services = get(providedServicesAtom);
  if (!services) {
    throw new Error("servicesAtom was read outside AppProviders");
  }
  return services;
});

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
