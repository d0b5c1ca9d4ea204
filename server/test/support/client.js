/**
 * A small HTTP client. Every call resolves with `{status, headers, body}`, where the body is parsed
 * JSON or a Buffer. `session` is the reply of a sign-in, or absent.
 */
export function createClient(url, session) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: "manual",
      body: isJson && typeof body !== "string" ? JSON.stringify(body) : body,
      headers: {
        ...(client.session && { authorization: `Bearer ${client.session.accessToken}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: gaveJson ? JSON.parse(bytes) : bytes,
    };
  }

  const client = {
    session,
    request,
    get: (path, headers) => request("GET", path, undefined, headers),
    post: (path, body, headers) => request("POST", path, body, headers),
    patch: (path, body) => request("PATCH", path, body),

    /** The body of a call that must succeed. */
    async must(method, path, body) {
      const reply = await request(method, path, body);
      if (reply.status < 300) return reply.body;
      throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    },
    read: (path) => client.must("GET", path),

    /** Every item of a paged list. */
    async readAll(path) {
      const items = [];
      for (let after = ""; after !== null;) {
        const page = await client.read(`${path}${path.includes("?") ? "&" : "?"}after=${after}`);
        items.push(...page.items);
        after = page.next;
      }
      return items;
    },

    uploadPhoto(defectId, photoId, bytes) {
      const form = new FormData();
      form.append("id", photoId);
      form.append("photo", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
      return request("POST", `/defects/${defectId}/photos`, form);
    },

    async signIn({ email, password }) {
      client.session = await client.must("POST", "/auth/login", { email, password });
      return client;
    },
    async refresh() {
      const { refreshToken } = client.session;
      client.session = await client.must("POST", "/auth/refresh", { refreshToken });
    },
  };
  return client;
}
