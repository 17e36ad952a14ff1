export * from './comment';
export * from './publishedRecipe';
