const readBody = async (response) => {
  const type = response.headers.get('content-type');
  if (!type) return undefined;
  if (type.includes('json')) return response.json();
  return type.startsWith('text/') ? response.text() : Buffer.from(await response.arrayBuffer());
};

/**
 * `send` gives `{ status, headers, body }` whatever the status; a string, Buffer or FormData goes as it is.
 * The verbs give the body, and reject a refusal with its `status`, `code`, `message` and `fields`.
 */
export const createClient = (url, token) => {
  const send = async (method, path, body, headers) => {
    const isForm = body instanceof FormData;
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isForm || typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  };

  const verb = (method) => async (path, input, headers) => {
    const { status, body } = await send(method, path, input, headers);
    if (status < 400) return body;
    throw Object.assign(new Error(body.error.message), { status, ...body.error, call: `${method} ${path}` });
  };

  return { send, get: verb('GET'), post: verb('POST'), put: verb('PUT'), patch: verb('PATCH'), delete: verb('DELETE') };
};
