import { announceOpenedPosts } from './service.js';

export default [{ name: 'announceOpenedPosts', run: announceOpenedPosts, schedule: '* * * * *' }];
