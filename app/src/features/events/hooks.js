import { STATUSES } from '@lead-capture/core';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDeviceQuery } from '../../hooks/device';

const countLeads = (device, eventId, statuses) =>
  device.people.count({ kind: 'lead', eventId, statuses });

/** The event, or null once it is deleted. */
export const useEvent = (id) =>
  useDeviceQuery(
    cacheKey.event(id),
    async (device) => (await device.events.list()).find((event) => event.id === id) ?? null,
  );

export const useLeadCount = (eventId) =>
  useDeviceQuery(cacheKey.eventLeads(eventId), (device) => countLeads(device, eventId)).data;

export const useLeadCountsByStatus = (eventId) =>
  useDeviceQuery(cacheKey.eventStatuses(eventId), (device) =>
    Promise.all(
      STATUSES.map(async (status) => ({
        status,
        count: await countLeads(device, eventId, [status]),
      })),
    ),
  ).data ?? [];

export const useWonLeads = (eventId) =>
  useDeviceQuery(cacheKey.eventWins(eventId), (device) =>
    device.people.list({ kind: 'lead', eventId, statuses: ['won'] }, { limit: -1 }),
  ).data ?? [];
