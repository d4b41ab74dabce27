import { announceOpenedPosts } from './announcements.js';

export default [{ name: 'announceOpenedPosts', run: announceOpenedPosts, schedule: '* * * * *' }];
