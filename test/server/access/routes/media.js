import { createFileForm } from "../../../../dev/apiClient.js";

const uploadText = (user) => user.uploadFile("notes.txt", "Shift notes");

export default [
  {
    route: "POST /media",
    expected: [401, 201, 201, 201, 201],
    prepare: () => ({ body: createFileForm("notes.txt", "Shift notes") }),
  },
  {
    route: "GET /media/:id",
    expected: [401, 404, 200, 404, 404],
    prepare: async ({ employee }) => ({ path: `/media/${(await uploadText(employee)).id}` }),
  },
  {
    route: "GET /media/:id/text",
    expected: [401, 404, 200, 404, 404],
    prepare: async ({ employee }) => ({ path: `/media/${(await uploadText(employee)).id}/text` }),
  },
];
