import { createTestDatabase } from "./database.js";
import { startTestServer } from "./testServer.js";

/** Creates a database with the migrations applied and the job queues set up, for tests to copy. */
export async function createTemplateDatabase() {
  const database = await createTestDatabase();
  try {
    const server = await startTestServer({
      hasCompany: false,
      settings: { databaseUrl: database.url },
    });
    await server.stop();
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}
