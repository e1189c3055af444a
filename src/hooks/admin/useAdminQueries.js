import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import {
  channelsApi,
  fetchAdoption,
  fetchAuditEntries,
  fetchCompany,
  fetchTimeZones,
  groupsApi,
  resourcesApi,
  usersApi,
} from "../../api/admin";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";

const PAGE_SIZE = 50;
// Locks, sign-ins and other admins' changes send no event, so each visit fetches again.
const LIST_OPTIONS = { ...EPHEMERAL_QUERY, staleTime: 0, placeholderData: keepPreviousData };
// A form reads its default values once, so they must never come from an earlier visit.
const DETAIL_OPTIONS = { ...EPHEMERAL_QUERY, gcTime: 0 };

function createListQuery(name, fetchPage, params) {
  return createPagedQuery(
    ["admin", name, "list", params],
    (page) => fetchPage({ ...params, ...page, limit: PAGE_SIZE }),
    LIST_OPTIONS,
  );
}

/** The query's data is null without an `id`, as on a screen that creates the entity. */
function useDetailQuery(name, api, id) {
  return useQuery({
    queryKey: ["admin", name, "detail", id],
    queryFn: () => (id ? api.fetchItem(id) : null),
    ...DETAIL_OPTIONS,
  });
}

const createUsersQuery = (filter) => createListQuery("users", usersApi.fetchPage, filter);

export const useUsers = (filter) => usePagedQuery(createUsersQuery(filter));

/** The number of users that match `filter`, or undefined while it loads. */
export function useUserCount(filter) {
  const select = (data) => data.pages[0].totalCount;
  return useInfiniteQuery({ ...createUsersQuery(filter), select }).data;
}

export const useAdoption = (search = "") =>
  usePagedQuery(createListQuery("adoption", fetchAdoption, { q: search }));
export const useAllChannels = (search) =>
  usePagedQuery(createListQuery("channels", channelsApi.fetchPage, { q: search, scope: "all" }));
export const useAllResources = (search) =>
  usePagedQuery(createListQuery("resources", resourcesApi.fetchPage, { q: search }));
export const useAuditEntries = (userId) =>
  usePagedQuery(createListQuery("audit", fetchAuditEntries, { userId }));
export const useTimeZones = () => usePagedQuery(createListQuery("timeZones", fetchTimeZones));

export const useUserDetail = (id) => useDetailQuery("users", usersApi, id);
export const useGroupDetail = (id) => useDetailQuery("groups", groupsApi, id);
export const useChannelDetail = (id) => useDetailQuery("channels", channelsApi, id);
export const useResourceDetail = (id) => useDetailQuery("resources", resourcesApi, id);

export function useCompany() {
  return useQuery({ queryKey: ["admin", "company"], queryFn: fetchCompany, ...DETAIL_OPTIONS });
}
