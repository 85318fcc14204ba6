/** Sends a GET request for `path` with `query` to a test `server`. Returns the JSON body together with `status`. */
export async function getJson(server, path, query) {
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`)
  return { status: response.status, ...(await response.json()) }
}
