import type { DocumentReference } from 'firebase-admin/firestore';

/** `recursiveDelete` on the parent would delete it even after a failure, and so prevent a retry. */
export async function deleteSubcollections(parent: DocumentReference): Promise<void> {
  for (const collection of await parent.listCollections()) {
    await parent.firestore.recursiveDelete(collection);
  }
}
