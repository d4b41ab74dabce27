import { createParser } from 'eventsource-parser';

export async function createProject(owner, fields) {
  const { body } = await owner.post('/projects', { name: 'Harbour EP', ...fields }).expect(201);
  return { ...body, path: `/projects/${body.id}` };
}

/** Sends an assistant request and returns its server-sent events as `{ name, data }`. */
export async function postForEvents(user, path, body) {
  const response = await user.post(path, body).buffer().expect(200);
  const events = [];
  const onEvent = ({ event, data }) => events.push({ name: event, data: JSON.parse(data) });
  createParser({ onEvent }).feed(response.text);
  return events;
}

/** Returns the data of the last event: the stored message, or the error. */
export async function askQuestion(user, fields) {
  return (await postForEvents(user, '/assistant/messages', { text: 'What next?', ...fields })).at(
    -1
  ).data;
}

/** Returns the data of the last event: the stored message, or the error. */
export async function refinePage(user, fields) {
  return (await postForEvents(user, '/assistant/refinements', { style: 'tighten', ...fields })).at(
    -1
  ).data;
}

export async function listThread(user, thread = {}) {
  return (await user.get('/assistant/messages').query(thread).expect(200)).body.items;
}

export async function getCreditCount(user) {
  return (await user.get('/me').expect(200)).body.aiCredits;
}
