export * from './aisleLookup';
export * from './generateGroceryList';
export * from './groceryItem';
export * from './mergeGroceryItems';
export * from './shoppingAmount';
