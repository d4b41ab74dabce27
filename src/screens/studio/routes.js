export default [
  {
    name: 'Studio',
    path: 'studios/:handle',
    getComponent: () => require('./StudioScreen').default,
  },
  {
    name: 'StudioBuilder',
    path: 'studio-drafts/:ownerId',
    getComponent: () => require('./StudioBuilderScreen').default,
  },
  {
    name: 'StudioBlock',
    path: 'studio-drafts/:ownerId/blocks/:type(banner|soundtrack|products|circle|socials)/:blockId',
    getComponent: () => require('./StudioBlockScreen').default,
  },
  {
    name: 'StudioPreview',
    path: 'studio-drafts/:ownerId/preview',
    getComponent: () => require('./StudioPreviewScreen').default,
  },
  {
    name: 'StudioPermissions',
    path: 'my-studio/permissions',
    getComponent: () => require('./StudioPermissionsScreen').default,
  },
  {
    name: 'CircleMembers',
    path: 'circle/:group(followers|following|innerCircle|discover)',
    getComponent: () => require('./CircleMembersScreen').default,
  },
  { name: 'Posts', path: 'posts', getComponent: () => require('./PostsScreen').default },
  { name: 'NewPost', path: 'new-post', getComponent: () => require('./NewPostScreen').default },
  { name: 'Post', path: 'posts/:postId', getComponent: () => require('./PostScreen').default },
  {
    name: 'EditPost',
    path: 'posts/:postId/edit',
    getComponent: () => require('./EditPostScreen').default,
  },
  {
    name: 'PostListeners',
    path: 'posts/:postId/listeners',
    getComponent: () => require('./PostListenersScreen').default,
  },
  {
    name: 'Conversations',
    path: 'conversations',
    getComponent: () => require('./ConversationsScreen').default,
  },
  {
    name: 'Conversation',
    path: 'conversations/:userId',
    getComponent: () => require('./ConversationScreen').default,
  },
  {
    name: 'BlockedPeople',
    path: 'account/blocked',
    getComponent: () => require('./BlockedPeopleScreen').default,
  },
];
