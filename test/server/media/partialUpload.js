import http from "node:http";

export const CLOSING_BOUNDARY = "\r\n--part--\r\n";

/** Sends an upload without its CLOSING_BOUNDARY, and returns the open request. */
export function startPartialUpload(server, user) {
  const request = http.request(`${server.url}/media`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${user.token}`,
      "Content-Type": "multipart/form-data; boundary=part",
    },
  });
  request.write(
    '--part\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nHello',
  );
  return request;
}
