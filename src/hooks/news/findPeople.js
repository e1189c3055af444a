import { queryClient } from "../../libs/queryClient";
import { createPeopleQuery } from "../people/usePeople";

/** The first page of `usePeople`, for code that cannot use a hook. A failed search finds nobody. */
export async function findPeople(search, scope) {
  const result = await queryClient
    .fetchInfiniteQuery(createPeopleQuery(search, scope))
    .catch(() => null);
  return result?.pages[0].items ?? [];
}
