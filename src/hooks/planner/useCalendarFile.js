import { useMutation } from "@tanstack/react-query";
import { getCalendarFileName } from "../../../common/planner";
import { downloadFromApi } from "../../libs/media/download";
import { ITEM_TYPES } from "./queries";

/** The mutation that downloads `item` as an .ics file. */
export default function useCalendarFile(item) {
  const url = `${ITEM_TYPES[item.type].url}/${item.id}/calendar.ics`;
  return useMutation({
    mutationFn: () => downloadFromApi({ url, fileName: getCalendarFileName(item) }),
  });
}
