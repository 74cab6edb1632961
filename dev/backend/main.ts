import { createDevApp } from './create-dev-app';

async function startDevBackend(): Promise<void> {
  const port = process.env.PORT ?? 3000;
  const app = await createDevApp();
  await app.listen(port);
  console.log(`Dev backend listening on http://localhost:${port}`);
}

void startDevBackend();
