async function findItems(user, type, query) {
  const { body } = await user
    .get('/search')
    .query({ type, query, isOwnLaunchesOnly: true, limit: 1 })
    .expect(200);
  return body.items.map(({ id }) => ({ type, itemId: id }));
}

/** @param {Record<string, string>} queriesByType The search text that finds each item. */
async function createProject(user, { name, pageTitles = [], ...queriesByType }) {
  const { body: pages } = await user.get('/pages').expect(200);
  const pageIds = pages.items.filter(({ title }) => pageTitles.includes(title)).map(({ id }) => id);
  const itemLists = await Promise.all(
    Object.entries(queriesByType).map(([type, query]) => findItems(user, type, query))
  );
  return (await user.post('/projects', { name, pageIds, items: itemLists.flat() }).expect(201))
    .body;
}

export default async function seedProjects({ mira, jonas, lea }, { context }) {
  await createProject(jonas, {
    name: 'Harbour Club album',
    session: 'Harbour Club',
    file: 'rough mix',
  });
  await createProject(lea, {
    name: 'Salt Roads',
    pageTitles: ['Salt Roads'],
    session: 'Salt Roads',
    file: 'Salt Roads',
    product: 'Salt Roads',
  });
  await createProject(mira, { name: 'Release show', product: 'Release show' });
  await createProject(mira, { name: 'Kitchen Radio', pageTitles: ['Kitchen Radio'] });
  const project = await createProject(mira, {
    name: 'Last Ferry EP',
    pageTitles: ['Last Ferry', 'EP titles', 'EP release plan'],
    session: 'Last Ferry vocals',
    file: 'mix.wav',
    product: 'Last Ferry EP',
  });

  // With a real endpoint, these requests would delay the first start by minutes.
  if (!context.settings.aiEndpoint) {
    const thread = { projectId: project.id };
    const [{ itemId: pageId }] = await findItems(mira, 'page', 'hold the last ferry');
    const { body: page } = await mira.get(`/pages/${pageId}`).expect(200);
    const blockId = page.blocks.find((block) => block.text === 'Chorus').id;
    await mira.post('/assistant/messages', { ...thread, text: 'What’s left to do?' }).expect(200);
    await mira
      .post('/assistant/refinements', { pageId, blockId, style: 'tighten', thread })
      .expect(200);
  }
}
