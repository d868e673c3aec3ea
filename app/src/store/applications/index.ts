import type { Application, Kind } from '@employee-records/core';
import { getApplications } from '../../services/applications';
import type { State } from '..';
import { api, everyPage } from '../api';
import { useOnline } from '../hooks';
import { type Source, useSyncOnOpening } from '../source';
import { keptRead, useKept } from '../topics';

const { endpoints, util } = api.injectEndpoints({
  endpoints: (build) => ({
    /** All of one's own, since the calendar needs every booked date and filters must work offline. */
    applications: build.query<Application[], Kind>({
      queryFn: (kind, caller) => everyPage((cursor) => getApplications(kind, { cursor }), caller),
    }),
  }),
});

const topicOf = (kind: Kind) =>
  keptRead(endpoints.applications, kind, {
    isTouchedBy: ({ mine, application }) => mine && application.kind === kind,
  });

export const applicationsTopics = { leave: topicOf('leave'), tour: topicOf('tour') };

/** Shows the server's word on an application at once. `null` is deleted. */
export const updateCachedApplication = (kind: Kind, id: string, application: Application | null) =>
  util.updateQueryData('applications', kind, (items) => {
    const known = items.find((item) => item.id === id);
    if (!application) return items.filter((item) => item !== known);
    if (!known) items.unshift(application);
    else if (known.version < application.version) Object.assign(known, application);
    return items;
  });

export const selectApplications = (state: State, kind: Kind) =>
  endpoints.applications.select(kind)(state).data;

export const useApplications = (kind: Kind) => useKept(applicationsTopics[kind], useSyncOnOpening());

/** The same, for a screen whose opening should cost no call. */
export const useHeldApplications = (kind: Kind) => useKept(applicationsTopics[kind]);

/** `null` once it is known to be deleted. */
function useOneApplication(
  kind: Kind,
  matches: (application: Application) => boolean,
): Source<Application | null> {
  const list = useApplications(kind);
  const listIsCurrent = useOnline() && list.data !== undefined && !list.fetching && !list.failure;
  return { ...list, data: list.data?.find(matches) ?? (listIsCurrent ? null : undefined) };
}

export const useApplication = (kind: Kind, id: string) => useOneApplication(kind, (item) => item.id === id);

export const useApplicationMadeUnder = (kind: Kind, key: string | undefined) =>
  useOneApplication(kind, ({ requestKey }) => requestKey === key);
