import { keepPreviousData } from "@tanstack/react-query";
import { MAX_PAGE_SIZE } from "../../../common/validation";
import { fetchPeople } from "../../api/people";
import { createPagedQuery, EPHEMERAL_QUERY } from "../../libs/queryClient";
import usePagedQuery from "../usePagedQuery";

/** `scope` is `{ postId }`, `{ channelId }` or `{ chatId }`: who may be tagged there. */
export function createPeopleQuery(search = "", scope = {}) {
  return createPagedQuery(
    ["people", "list", scope, search],
    (page) =>
      fetchPeople({ q: search, limit: search ? undefined : MAX_PAGE_SIZE, ...scope, ...page }),
    search ? EPHEMERAL_QUERY : {},
  );
}

export function usePeople(search, scope, options) {
  return usePagedQuery({
    ...createPeopleQuery(search, scope),
    placeholderData: keepPreviousData,
    ...options,
  });
}
