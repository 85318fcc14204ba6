/** Sends `route` (`POST /auth/code`) to `server` and returns `{ status, body }`. */
export async function sendApiRequest(server, route, { body, token } = {}) {
  const [method, path] = route.split(' ')
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` })
    },
    body: body && JSON.stringify(body)
  })
  const text = await response.text()
  return { status: response.status, body: text ? JSON.parse(text) : null }
}

/** Sends a GET request for `path` with `query` to `server`. Returns the JSON body together with `status`. */
export async function getJson(server, path, query) {
  const { status, body } = await sendApiRequest(server, `GET ${path}?${new URLSearchParams(query)}`)
  return { status, ...body }
}
