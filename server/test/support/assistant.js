import { createParser } from 'eventsource-parser';
import { listItems } from './requests.js';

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
async function postForResult(user, path, body) {
  return (await postForEvents(user, path, body)).at(-1).data;
}

export function askQuestion(user, fields) {
  return postForResult(user, '/assistant/messages', { text: 'What next?', ...fields });
}

export function refinePage(user, fields) {
  return postForResult(user, '/assistant/refinements', { style: 'tighten', ...fields });
}

export function listThread(user, thread) {
  return listItems(user, '/assistant/messages', thread);
}

export async function getCreditCount(user) {
  return (await user.get('/me').expect(200)).body.aiCredits;
}
