import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { createWriteStream } from 'node:fs';

interface ServerProcessOptions {
  command: string;
  args: string[];
  cwd?: string;
  env: Record<string, string>;
  /** The process is ready once its output matches. */
  readyPattern: RegExp;
  logFile: string;
}

export interface RunningServer {
  stop(): Promise<void>;
}

/** The processes that are not ready yet, and that their caller therefore cannot stop. */
export const startingServers = new Set<RunningServer>();

/** Starts a long-running command. Rejects with its output if it exits before it is ready. */
export async function startServerProcess(options: ServerProcessOptions): Promise<RunningServer> {
  const { command, args, cwd, env } = options;
  // In its own process group the child receives one SIGINT, from `stop`. A second one, from the
  // terminal, would make the Firebase CLI exit without stopping the Firestore emulator.
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, detached: true });
  const server = createRunningServer(child);
  startingServers.add(server);
  await waitUntilReady(child, options).finally(() => startingServers.delete(server));
  return server;
}

function createRunningServer(child: ChildProcessWithoutNullStreams): RunningServer {
  const exited = new Promise<void>((resolve) => child.once('exit', () => resolve()));
  const interruptChild = (): boolean => child.kill('SIGINT');
  process.once('exit', interruptChild);
  child.once('exit', () => terminateProcessGroup(child));

  return {
    async stop() {
      process.off('exit', interruptChild);
      interruptChild();
      await exited;
    },
  };
}

/** A Firebase CLI that is interrupted while it loads the functions leaves a subprocess running. */
function terminateProcessGroup({ pid }: ChildProcessWithoutNullStreams): void {
  try {
    if (pid) process.kill(-pid);
  } catch {
    // The group is already empty.
  }
}

function waitUntilReady(
  child: ChildProcessWithoutNullStreams,
  { command, readyPattern, logFile }: ServerProcessOptions,
): Promise<void> {
  const log = createWriteStream(logFile);
  return new Promise((resolve, reject) => {
    let startupOutput = '';
    let isReady = false;
    function handleOutput(chunk: Buffer): void {
      log.write(chunk);
      if (isReady) return;
      startupOutput += chunk.toString();
      isReady = readyPattern.test(startupOutput);
      if (isReady) resolve();
    }
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    child.once('error', (error) => reject(new Error(`Cannot start ${command}: ${error.message}`)));
    child.once('exit', (code) =>
      reject(new Error(`${command} exited with code ${code}:\n${startupOutput}`)),
    );
  });
}
