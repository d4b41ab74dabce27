export default [
  // The three steps pass on the optional parameters name, startAt, and roomId with room.
  {
    name: 'NewSession',
    path: 'sessions/new',
    getComponent: () => require('./NewSessionScreen').default,
  },
  {
    name: 'SessionTemplates',
    path: 'sessions/new/templates',
    getComponent: () => require('./SessionTemplatesScreen').default,
  },
  {
    name: 'NewSessionDetails',
    path: 'sessions/new/templates/:templateId',
    getComponent: () => require('./NewSessionDetailsScreen').default,
  },
  {
    name: 'Session',
    path: 'sessions/:sessionId',
    getComponent: () => require('./SessionScreen').default,
  },
  {
    name: 'RescheduleSession',
    path: 'sessions/:sessionId/reschedule',
    getComponent: () => require('./RescheduleSessionScreen').default,
  },
  {
    name: 'DuplicateSession',
    path: 'sessions/:sessionId/duplicate',
    getComponent: () => require('./DuplicateSessionScreen').default,
  },
  { name: 'Rooms', path: 'rooms', getComponent: () => require('./RoomsScreen').default },
];
