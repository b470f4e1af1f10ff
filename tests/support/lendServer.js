// The real server and a team on it, for a parent process that cannot import them, such as Jest.
import { createTeam, startTestServer } from './server.js';

const server = await startTestServer();
process.on('disconnect', server.close);
const { serverUrl, token, member, organisation } = (await createTeam(server)).organiser;
process.send({ serverUrl, token, member, organisation });
