/** The links that notifications open. */
export const LINK_URLS = {
  home: 'landfall://home',
  milestones: 'landfall://milestones',
  plans: 'landfall://plans',
};
