import type { Server } from "node:http";
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { cors } from "hono/cors";
import type { MockServer } from "./createMockServer";

interface ServeOptions {
  hostname?: string;
  /** 0 picks a free port. */
  port?: number;
  /** An exported browser preview to serve from the same origin. */
  staticDirectory?: string;
}

interface RunningServer {
  url: string;
  closeServer(): void;
}

/** Puts `mockServer` on HTTP. `PUT /controls` sets its switches. */
export function serveMockServer(
  mockServer: MockServer,
  { hostname = "127.0.0.1", port = 0, staticDirectory }: ServeOptions = {},
): Promise<RunningServer> {
  const app = new Hono();
  app.use(cors({ exposeHeaders: ["*"] }));
  if (staticDirectory) app.use(serveStatic({ root: staticDirectory }));
  app.put("/controls", async (context) =>
    context.json(Object.assign(mockServer.controls, await context.req.json())),
  );
  app.get("*", async (context) => {
    const { status, headers, body } = await mockServer.handleRequest(context.req.url, context.req.header());
    return new Response(body.length === 0 ? null : (body as BodyInit), { status, headers });
  });

  return new Promise((resolve) => {
    const httpServer = serve({ fetch: app.fetch, hostname, port, overrideGlobalObjects: false }, (address) =>
      resolve({
        url: `http://${hostname}:${address.port}`,
        closeServer: () => httpServer.close().closeAllConnections(),
      }),
    ) as Server;
  });
}
