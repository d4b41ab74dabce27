import { isUuid } from '../../formats/uuids.js';
import { BadRequestError, NotFoundError } from '../../http/errors.js';
import * as queries from './queries.js';
import { setPageTakedown } from './service.js';

// Matches "@handle", "@handle/slug" and the page's whole link.
const PAGE_PATTERN =
  /^(?:https?:\/\/[^/]+)?\/?@(?<handle>[\w-]+)(?:\/(?<slug>[^/?#]+))?\/?(?:[?#].*)?$/;

async function listReports({ database }) {
  const reports = await queries.selectOpenReports(database);
  // JSON escapes the line breaks and terminal escape characters of reported text.
  return {
    output: reports.map((report) => JSON.stringify(report)).join('\n') || 'No open reports.',
  };
}

async function resolveReport({ database, clock }, reportId) {
  const resolution = { reportId, currentTime: clock.getCurrentTime() };
  if (!isUuid(reportId) || !(await queries.markReportResolved(database, resolution))) {
    throw new NotFoundError(`reportId=${reportId} does not exist`);
  }
  return { output: `Resolved report ${reportId}.` };
}

async function changeTakedown(context, { page, isTakenDown }) {
  const match = page.trim().match(PAGE_PATTERN);
  if (!match) {
    throw new BadRequestError(`page=${page} must be @handle or @handle/slug`);
  }
  await setPageTakedown(context, { ...match.groups, isTakenDown });
  return { output: `${isTakenDown ? 'Took down' : 'Restored'} ${page}.` };
}

export default [
  {
    name: 'list-reports',
    parameters: [],
    description: 'Prints each open report as a line of JSON, oldest first.',
    run: listReports,
  },
  {
    name: 'resolve-report',
    parameters: ['reportId'],
    description: 'Removes a report from the list.',
    run: resolveReport,
  },
  {
    name: 'take-down-page',
    parameters: ['page'],
    description:
      'Hides a studio page (@handle) or a launch page (@handle/slug), and tells its owner.',
    run: (context, page) => changeTakedown(context, { page, isTakenDown: true }),
  },
  {
    name: 'restore-page',
    parameters: ['page'],
    description: 'Reverses take-down-page.',
    run: (context, page) => changeTakedown(context, { page, isTakenDown: false }),
  },
];
