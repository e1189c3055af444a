import assert from "node:assert/strict";

/** An HTTP client for one token. Each method resolves to `{ status, headers, body }`. */
export function createApiClient(baseUrl, token) {
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      redirect: "manual",
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...headers,
      },
    });
    const hasJson = response.headers.get("Content-Type")?.startsWith("application/json");
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** Posts `body`, asserts status 201 and returns the created entity. */
  async function create(path, body) {
    const response = await request("POST", path, body);
    assert.equal(response.status, 201, `POST ${path}: ${JSON.stringify(response.body)}`);
    return response.body;
  }

  return {
    request,
    create,
    get: (path, headers) => request("GET", path, undefined, headers),
    post: (path, body) => request("POST", path, body),
    put: (path, body) => request("PUT", path, body),
    patch: (path, body) => request("PATCH", path, body),
    delete: (path) => request("DELETE", path),
    uploadFile: (fileName, content) => create("/media", createFileForm(fileName, content)),
  };
}

export function createFileForm(fileName, content) {
  const form = new FormData();
  form.append("file", new Blob([content]), fileName);
  return form;
}
