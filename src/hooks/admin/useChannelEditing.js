import { channelInputSchema } from "../../../common/newsChannels";
import { channelsApi } from "../../api/admin";
import useEntityDeletion from "./useEntityDeletion";
import useEntityForm from "./useEntityForm";

/** Edits `channel`, or creates one when it is null. */
export function useChannelForm(channel) {
  const { id, name = "", audienceGroupIds = [], editorIds = [] } = channel ?? {};
  const defaultValues = { name, audienceGroupIds, editorIds };
  return useEntityForm({ api: channelsApi, id, schema: channelInputSchema, defaultValues });
}

export const useChannelDeletion = () => useEntityDeletion(channelsApi.deleteItem);
