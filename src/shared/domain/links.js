/** The links that notifications open. */
export const LINK_URLS = {
  home: 'landfall://bridge',
  milestones: 'landfall://milestones',
  plans: 'landfall://plans',
};
