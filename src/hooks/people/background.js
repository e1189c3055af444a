import { hasRole } from "../../../common/people";
import { CURRENT_USER_KEY, queryClient } from "../../libs/queryClient";
import { createGroupsQuery } from "./useGroups";
import { createPeopleQuery } from "./usePeople";

export default {
  async sync() {
    await queryClient.prefetchInfiniteQuery(createPeopleQuery());
    if (hasRole(queryClient.getQueryData(CURRENT_USER_KEY), "editor")) {
      await queryClient.prefetchInfiniteQuery(createGroupsQuery());
    }
  },
};
