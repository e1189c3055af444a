import { queryClient } from "../../libs/queryClient";
import { createPeopleQuery } from "./usePeople";

/** The first page of `usePeople`, for code that cannot use a hook. A failed search finds nobody. */
export async function findPeople(search, scope) {
  const query = { ...createPeopleQuery(search, scope), networkMode: "always", retry: false };
  const result = await queryClient.fetchInfiniteQuery(query).catch(() => null);
  return result?.pages[0].items ?? [];
}
