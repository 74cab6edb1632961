import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

import { scripts } from '../package.json';

const BACKEND_DIRECTORY = path.join(__dirname, '..');

if (!process.env.DATABASE_URL) {
  throw new Error('DATABASE_URL must name a PostgreSQL superuser; see docs/server.md');
}

async function runSql(url, sql, values) {
  const client = new Client(url);
  await client.connect();
  return client.query(sql, values).finally(() => client.end());
}

/** A child process whose stdout and stderr are collected in `output`. */
class Subprocess {
  output = '';

  constructor([command, ...args], variables) {
    this.child = spawn(command, args, {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, ...variables },
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', (data) => (this.output += data));
    }
    this.completion = once(this.child, 'close').then(([exitCode]) => ({
      exitCode,
      output: this.output,
    }));
  }

  waitForOutput(pattern) {
    return new Promise((resolve, reject) => {
      this.child.stdout.on(
        'data',
        () => pattern.test(this.output) && resolve(pattern.exec(this.output)),
      );
      this.completion.then(() =>
        reject(new Error(`Exited before printing ${pattern}:\n${this.output}`)),
      );
    });
  }

  stop(signal = 'SIGTERM') {
    this.child.kill(signal);
    return this.completion;
  }
}

/**
 * A temporary database on the server at DATABASE_URL and a temporary tiles directory, with the
 * production import and server as child processes. It leaves the data at DATABASE_URL untouched.
 */
export class Deployment {
  databaseName = `thereby_temp_${randomBytes(6).toString('hex')}`;
  processes = [];

  async create() {
    await this.runAdminSql(`CREATE DATABASE ${this.databaseName}`);
    const url = new URL(process.env.DATABASE_URL);
    url.pathname = this.databaseName;
    this.directory = mkdtempSync(path.join(tmpdir(), 'thereby-'));
    this.variables = {
      DATABASE_URL: url.href,
      TILES_DIR: path.join(this.directory, 'tiles'),
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '10000000',
    };
  }

  async destroy() {
    await Promise.all(this.processes.map((subprocess) => subprocess.stop()));
    await this.runAdminSql(`DROP DATABASE ${this.databaseName} WITH (FORCE)`);
    rmSync(this.directory, { recursive: true });
  }

  runAdminSql(sql, values) {
    return runSql(process.env.DATABASE_URL, sql, values);
  }

  runSql(sql, values) {
    return runSql(this.variables.DATABASE_URL, sql, values);
  }

  spawnImport(extractPaths, variables) {
    return this.spawnSubprocess(
      [process.execPath, '--require', '@swc-node/register', 'import/main.ts', ...extractPaths],
      variables,
    );
  }

  spawnServer(variables) {
    return this.spawnSubprocess(['sh', '-c', scripts.start], variables);
  }

  async importExtracts(extractPaths) {
    const { exitCode, output } = await this.spawnImport(extractPaths).completion;
    if (exitCode !== 0) throw new Error(output);
  }

  async startServer(variables) {
    const server = this.spawnServer(variables);
    const [, port] = await server.waitForOutput(/Listening on .*:(\d+)/);
    return Object.assign(server, { url: `http://127.0.0.1:${port}` });
  }

  spawnSubprocess(args, variables) {
    const subprocess = new Subprocess(args, { ...this.variables, ...variables });
    this.processes.push(subprocess);
    return subprocess;
  }
}
