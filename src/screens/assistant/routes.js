export default [
  { name: 'Search', path: 'search', getComponent: () => require('./SearchScreen').default },
  {
    name: 'Project',
    path: 'projects/:projectId',
    getComponent: () => require('./ProjectScreen').default,
  },
  {
    name: 'AssistantDraft',
    path: 'assistant/draft',
    getComponent: () => require('./AssistantDraftScreen').default,
  },
];
