export default {
  studio_draft_changed:
    'Someone else just changed this page. Check the latest version, then try again.',
  studio_block_changed:
    'Someone else changed this block while you were editing. Save again to replace their version.',
  studio_taken_down: 'This page was taken down after a report, so it can’t be published.',
  invalid_link: ({ url }) => `“${url}” isn’t a web or email address. Try one like example.com/you.`,
  inner_circle_full: ({ limit }) =>
    `Your Inner Circle is full at ${limit}. Take someone out to make room.`,
  not_a_follower: 'Only someone who follows you can join your Inner Circle.',
  not_playable: 'Choose a track or a video.',
};
