import request from 'supertest';

import { Deployment } from './deployment';
import { writeTestMap } from './test-map';

/** Imports the test map and starts a server for the tests of one file. */
export function setUpDeployment() {
  const deployment = new Deployment();
  let defaultServer;

  beforeAll(async () => {
    await deployment.create();
    await deployment.importExtracts([writeTestMap(deployment.directory)]);
    defaultServer = await deployment.startServer();
  });
  afterAll(() => deployment.destroy());

  const get = (path, query = {}, server = defaultServer) =>
    request(server.url).get(path).query(query);
  return { deployment, get };
}
