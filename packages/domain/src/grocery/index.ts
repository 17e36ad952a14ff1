export * from './aisleLookup';
export * from './generateGroceryList';
export * from './groceryItem';
export * from './shoppingAmount';
