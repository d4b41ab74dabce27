const UNREADABLE_FILE_CAUSES = {
  empty: 'It’s empty.',
  binary: 'It isn’t a text file.',
  encoding: 'Its text encoding isn’t supported. Save it as UTF-8 and try again.',
};

export default {
  unreadable_file: ({ reason }) => UNREADABLE_FILE_CAUSES[reason],
  import_too_large: 'A file can be up to 1 MB. Split it and try again.',
  ambiguous_title: 'Several pages have this title. Which one should it update?',
  page_too_large: 'A page holds up to 1.5 MB. Move some of it to another page.',
  too_many_blocks: 'A page holds up to 10,000 blocks. Move some to another page.',
  page_too_deep: 'Blocks can be nested up to 12 levels deep.',
  too_many_columns: 'A table or board holds up to 50 columns.',
  page_deleted: 'This page was deleted.',
  page_is_session_plan: 'This plan belongs to its session.',
};
