export default {
  project_full: ({ maxItemCount }) =>
    `A project holds up to ${maxItemCount} things. Remove one first.`,
  ai_credits_exhausted: 'You’re out of AI credits.',
  assistant_unavailable: 'This server has no AI model connected.',
  assistant_busy: 'The assistant is busy. Try again in a moment. No credit was used.',
  assistant_timeout: 'The assistant stopped responding. No credit was used.',
  assistant_failed: 'The assistant couldn’t finish. No credit was used.',
  assistant_reply_malformed:
    'The reply came back incomplete. Nothing changed and no credit was used.',
  assistant_source_removed: 'A page it was reading was deleted or unshared. No credit was used.',
  assistant_interrupted: 'The connection dropped before the assistant finished.',
  nothing_to_refine:
    'There’s no text to refine here. Headings, tables and boards stay as they are.',
  refinement_unchanged: 'The assistant found nothing to change. No credit was used.',
  refinement_too_long: ({ maxLength }) =>
    `That’s over ${maxLength.toLocaleString('en')} characters. Refine one section or block from its menu.`,
};
