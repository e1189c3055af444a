import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "../../../common/validation";
import { fetchGroup, fetchGroups } from "../../api/people";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";

export function createGroupsQuery(search = "") {
  return createPagedQuery(
    ["groups", "list", search],
    (page) => fetchGroups({ q: search, limit: MAX_PAGE_SIZE, ...page }),
    search ? EPHEMERAL_QUERY : {},
  );
}

export function useGroups(search) {
  return usePagedQuery({ ...createGroupsQuery(search), placeholderData: keepPreviousData });
}

/** The group with `id`, or undefined. It costs a request only beyond the first page of groups. */
export function useGroup(id) {
  const groups = useGroups("");
  const listedGroup = groups.data?.find((group) => group.id === id);
  const { data: fetchedGroup } = useQuery({
    queryKey: ["groups", "detail", id],
    queryFn: () => fetchGroup(id),
    enabled: groups.isSuccess && !listedGroup,
  });
  return listedGroup ?? fetchedGroup;
}
