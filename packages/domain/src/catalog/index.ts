export * from './barcode';
export * from './foodRow';
export * from './genericFoods';
export * from './manifest';
export * from './starterRecipes';
