import { appendToGroup } from '../collections';
import { forEachWithYield } from '../jobs';
import type { DeviceContact, DeviceLink } from './deviceContact';
import { matchBaselines } from './matchDeviceContacts';

export interface ResolvedLink {
  link: DeviceLink;
  deviceContact: DeviceContact;
}

interface LinkResolution {
  resolvedLinks: ResolvedLink[];
  /** The links whose device contact is deleted or hidden. */
  unresolvedLinks: DeviceLink[];
  unlinkedDeviceContacts: DeviceContact[];
}

/** Finds the device contact of each link. Several links share one when Android has joined their cards. */
export async function resolveLinks(
  links: readonly DeviceLink[],
  deviceContacts: DeviceContact[],
  { hasFullAccess, hasLiveContact }: { hasFullAccess: boolean; hasLiveContact: (link: DeviceLink) => boolean },
): Promise<LinkResolution> {
  const linksByDeviceId = new Map<string, DeviceLink[]>();
  const baselines: DeviceContact[] = [];
  await forEachWithYield(links, (link) => {
    const { deviceContactId, deviceBaseline } = link;
    if (!linksByDeviceId.has(deviceContactId)) baselines.push({ ...deviceBaseline, deviceContactId });
    appendToGroup(linksByDeviceId, deviceContactId, link);
  });
  const getLinks = (baseline: DeviceContact): DeviceLink[] => linksByDeviceId.get(baseline.deviceContactId) ?? [];
  const isInUse = (baseline: DeviceContact): boolean => getLinks(baseline).some(hasLiveContact);

  const matches = await matchBaselines(baselines, deviceContacts, hasFullAccess);
  // A card that seems deleted may have been joined to one that awaits removal.
  const joins = await matchBaselines(
    matches.unpairedExisting.filter(isInUse),
    matches.pairs.filter((pair) => !isInUse(pair.existing)).map((pair) => pair.incoming),
    hasFullAccess,
  );
  const pairs = [...matches.pairs, ...joins.pairs];
  const pairedBaselines = new Set(pairs.map((pair) => pair.existing));
  const usedDeviceContacts = new Set(pairs.filter((pair) => isInUse(pair.existing)).map((pair) => pair.incoming));

  const resolvedLinks: ResolvedLink[] = [];
  await forEachWithYield(pairs, ({ existing, incoming: deviceContact }) => {
    for (const link of getLinks(existing)) {
      // A pending removal is dropped when a live contact depends on the same device contact.
      if (hasLiveContact(link) || !usedDeviceContacts.has(deviceContact)) resolvedLinks.push({ link, deviceContact });
    }
  });
  return {
    resolvedLinks,
    unresolvedLinks: baselines.filter((baseline) => !pairedBaselines.has(baseline)).flatMap(getLinks),
    unlinkedDeviceContacts: matches.unpairedIncoming,
  };
}
