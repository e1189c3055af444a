import { useQuery } from "@tanstack/react-query";
import { channelsQuery } from "./newsQueries";

/** All channels that the user reads or edits. */
export default function useChannels() {
  return useQuery(channelsQuery);
}
