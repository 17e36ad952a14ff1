export const foodPicker = {
  searchLabel: 'Search foods',
  ownFoods: 'Your foods',
  promptTitle: 'What are you looking for?',
  promptMessage: 'Search by name, like “paneer” or “olive oil”.',
  noResultsTitle: 'Nothing for “{{query}}”',
  noResultsMessage: 'Try a shorter or more general name.',
  favorite: { add: 'Add to favorites', remove: 'Remove from favorites' },
  origins: {
    dish: 'Typical recipe',
    custom: 'Your food',
    ai: 'Photo estimate',
    recipe: 'Recipe',
  },
  catalog: {
    downloadingTitle: 'Getting the food library',
    downloadingMessage: 'Just this once. After that, search works offline too.',
    offlineTitle: 'The food library isn’t on this phone yet',
    offlineMessage: 'It downloads when you’re back online. Your own foods work now.',
    failedTitle: 'The food library didn’t download',
    failedMessage: 'Your own foods still work.',
  },
} as const;
