import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

import { expect } from "@playwright/test";

import { assertPortFree } from "../../../scripts/services/network";

type Options = Pick<SpawnOptions, "cwd" | "env" | "gid" | "uid"> & {
  command: string;
  port?: number;
  /** The service is ready when its output matches. */
  readyPattern: RegExp;
  /** Ends the service without a clean shutdown. */
  crashSignal?: NodeJS.Signals;
};

/** A server process that a test can crash and start again. */
export class ServiceProcess {
  /** Everything that the process wrote since its latest start. */
  output = "";
  private process: ChildProcess | null = null;

  constructor(private readonly options: Options) {}

  /** Does nothing while the process runs. */
  async start(): Promise<void> {
    const { command, port, readyPattern, cwd, env, gid, uid } = this.options;
    if (this.process) {
      return;
    }
    if (port) {
      await assertPortFree(port);
    }
    this.output = "";
    this.process = spawn(`exec ${command}`, { cwd, env, gid, uid, shell: true });
    this.process.once("exit", () => (this.process = null));
    for (const stream of [this.process.stdout, this.process.stderr]) {
      stream?.on("data", (chunk) => (this.output += chunk));
    }
    await this.waitForOutput(readyPattern);
  }

  async crash(): Promise<void> {
    if (this.process) {
      this.process.kill(this.options.crashSignal ?? "SIGKILL");
      await once(this.process, "exit");
    }
  }

  /** The process keeps its connections but stops answering, until it is crashed. */
  suspend(): void {
    this.process?.kill("SIGSTOP");
  }

  waitForOutput(pattern: RegExp): Promise<void> {
    return expect.poll(() => this.output, { intervals: [100] }).toMatch(pattern);
  }
}
