import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { isFulfilled, waitUntil } from './waitUntil';

interface ServiceDefinition {
  name: string;
  command: string;
  args: string[];
  options?: SpawnOptions;
  /** Rejects until the service accepts requests. */
  checkReadiness: () => Promise<unknown>;
}

/** A child process that a test can stop and start again. */
export class Service {
  /** The stdout and stderr of every run. */
  output = '';
  private child: ChildProcess | null = null;

  constructor(private readonly definition: ServiceDefinition) {}

  get isRunning() {
    return this.child !== null;
  }

  /** Does nothing when the service is running. */
  async start() {
    if (this.child) {
      return;
    }
    const { name, command, args, options, checkReadiness } = this.definition;
    const appendOutput = (chunk: Buffer | Error) => (this.output += String(chunk));
    const child = spawn(command, args, { ...options, stdio: 'pipe' });
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    child.on('error', appendOutput);
    child.on('close', () => (this.child = null));
    this.child = child;

    await waitUntil(`${name} is ready`, () => !this.isRunning || isFulfilled(checkReadiness()));
    if (!this.isRunning) {
      throw new Error(`Service exited while starting: name=${name}\n${this.output}`);
    }
  }

  /** Resolves once the process has exited. */
  async stop(signal: NodeJS.Signals = 'SIGKILL') {
    if (this.child) {
      this.child.kill(signal);
      await once(this.child, 'close');
    }
  }
}
