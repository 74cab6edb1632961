// Serves the production entry to a phone on the same network, against the dev backend.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { EXAMPLE_CONTACT_EMAIL } from '../app/exampleSettings';

function findNetworkAddress(): string {
  const assignment = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!assignment)
    throw new Error('No network interface has an IPv4 address that a phone can reach.');
  return assignment.address;
}

const host = String(process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findNetworkAddress());
const apiUrl = `http://${host}:${process.env.PORT ?? 3000}`;
console.log(`The phone will call the dev backend at ${apiUrl}`);

// Spawned directly rather than through npm, so that Expo keeps the terminal for its QR code and
// a signal reaches each server.
const servers = [
  spawn(process.execPath, ['--require', '@swc-node/register', 'main.ts'], {
    cwd: path.join(__dirname, '../backend'),
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start'], {
    cwd: path.join(__dirname, '../../mobile'),
    stdio: 'inherit',
    env: {
      EXPO_PUBLIC_CONTACT_EMAIL: EXAMPLE_CONTACT_EMAIL,
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  }),
];

function stopServers(): void {
  for (const server of servers) server.kill();
}

process.on('SIGINT', stopServers).on('SIGTERM', stopServers);
for (const server of servers) {
  server.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopServers();
  });
}
