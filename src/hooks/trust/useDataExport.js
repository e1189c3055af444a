import { useMutation } from "@tanstack/react-query";
import { EXPORT_FILE_NAME } from "../../../common/trust";
import { downloadFromApi } from "../../libs/media/download";

export default function useDataExport() {
  const { mutate, isPending } = useMutation({
    mutationFn: () => downloadFromApi({ url: "/me/export.zip", fileName: EXPORT_FILE_NAME }),
  });
  return { downloadExport: () => mutate(), isPending };
}
