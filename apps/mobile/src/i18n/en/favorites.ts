import type { favorites as source } from '../zh-Hant/favorites';

export const favorites: typeof source = {
  title: 'Favourites',
  manage: 'Manage',
  add: 'Add to favourites',
  remove: 'Remove from favourites',
  delete: 'Delete {{name}}',
  added: 'Added to favourites',
  removed: 'Removed {{name}}',
  moveUp: 'Move up',
  moveDown: 'Move down',
  reorder: 'Reorder {{name}}',
  reorderHint: 'Drag a handle to change the order on Home.',
  noLongerServed: 'No longer served',
  unavailable: 'No times available',
  empty: {
    title: 'No favourites yet',
    body: 'Tap the star on any station, route or bike station.',
  },
};
