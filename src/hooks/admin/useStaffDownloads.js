import { useMutation } from "@tanstack/react-query";
import { downloadFromApi } from "../../libs/media/download";

export default function useStaffDownloads() {
  const { mutate, isPending } = useMutation({
    mutationFn: (download) => downloadFromApi(download),
  });

  function downloadExport(filter) {
    const query = new URLSearchParams(Object.entries(filter).filter(([, value]) => value));
    mutate({ url: `/users/export.csv?${query}`, fileName: "staff.csv" });
  }

  const downloadTemplate = () =>
    mutate({ url: "/users/template.csv", fileName: "staff-template.csv" });
  return { downloadExport, downloadTemplate, isPending };
}
