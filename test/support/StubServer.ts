import { InMemoryCommandQueue } from "../../dev/fakes/InMemoryCommandQueue";
import type { TabletConfig } from "../../src/core/api/types";
import type { HttpTransport } from "../../src/core/platform/types";
import { buildHousehold, buildTabletConfig, CHILD_ID, PARENT } from "./builders";

export type StubRequest = { route: string; body: any; token: string | null; url: URL };

/** Returns the response body, or undefined for 204. Throws a `StubError` to refuse. */
type RouteHandler = (request: StubRequest) => unknown;

export class StubError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: Record<string, string>,
  ) {
    super(code);
  }
}

/** Answers API requests in memory. Routes are written as "POST /auth/codes". */
export class StubServer {
  readonly requests: StubRequest[] = [];
  readonly commandQueue: InMemoryCommandQueue;
  config = buildTabletConfig();
  private readonly handlers = new Map<string, RouteHandler>();

  constructor(private readonly getNowMs: () => number) {
    this.commandQueue = new InMemoryCommandQueue(getNowMs);
    this.handle("GET /me", () => ({ ...PARENT, households: [buildHousehold()] }));
    this.handle("DELETE /auth/token", () => undefined);
    this.handle("GET /tablet/config", () => this.config);
    this.handle("POST /tablet/report", () => ({
      configVersion: this.config.configVersion,
      rejectedIds: [],
    }));
    this.handle("GET /tablet/commands", () => this.commandQueue.listPending());
    this.handle("POST /tablet/acknowledgements", ({ body }) =>
      this.commandQueue.acknowledge(body.acknowledgements),
    );
    this.handle(`POST /children/${CHILD_ID}/commands`, async ({ body }) => ({
      ...(await this.commandQueue.create(CHILD_ID, body)),
      sender: PARENT,
    }));
    this.handle(`PUT /children/${CHILD_ID}/pin`, ({ body }) => this.updateConfig(body));
    this.handle(`PUT /children/${CHILD_ID}/schedule`, ({ body }) => {
      if (body.revision !== this.config.schedule.revision) {
        throw new StubError(409, "revisionConflict");
      }
      this.updateConfig({ schedule: { ...body, revision: body.revision + 1 } });
      return this.config.schedule;
    });
  }

  handle(route: string, handler: RouteHandler): void {
    this.handlers.set(route, handler);
  }

  refuse(route: string, status: number, code: string, fields?: Record<string, string>): void {
    this.handle(route, () => {
      throw new StubError(status, code, fields);
    });
  }

  updateConfig(changes: Partial<TabletConfig>): void {
    this.config = { ...this.config, ...changes, configVersion: this.config.configVersion + 1 };
    this.commandQueue.configVersion = this.config.configVersion;
  }

  listRequests(route: string): StubRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly transport: HttpTransport = async (request) => {
    const url = new URL(request.url);
    const text = await request.text();
    const stubRequest = {
      url,
      route: `${request.method} ${url.pathname.replace("/api/v1", "")}`,
      body: text ? JSON.parse(text) : undefined,
      token: request.headers.get("Authorization")?.replace("Bearer ", "") ?? null,
    };
    this.requests.push(stubRequest);
    const { status, body } = await this.runHandler(stubRequest);
    const headers = { "X-Server-Time": String(this.getNowMs()) };
    return new Response(body === undefined ? null : JSON.stringify(body), { status, headers });
  };

  private async runHandler(request: StubRequest): Promise<{ status: number; body: unknown }> {
    const handler = this.handlers.get(request.route);
    if (!handler) {
      return { status: 404, body: { code: "notFound", message: request.route } };
    }
    try {
      const body = await handler(request);
      return { status: body === undefined ? 204 : 200, body };
    } catch (error) {
      if (!(error instanceof StubError)) {
        throw error;
      }
      const { status, code, fields } = error;
      return { status, body: { code, message: code, fields } };
    }
  }
}
