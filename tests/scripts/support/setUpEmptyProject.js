import { setUpTestServer } from "../../functions/support/createTestServer.js";

/** Like setUpTestServer, without the club fixture's documents. */
export const setUpEmptyProject = () => {
  const server = setUpTestServer();
  beforeEach(async () => {
    const collections = await server.database.listCollections();
    await Promise.all(collections.map((collection) => server.database.recursiveDelete(collection)));
  });
  return server;
};
