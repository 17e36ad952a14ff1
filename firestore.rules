rules_version = '2';

// Clients never access Firestore. The functions do, through the Admin SDK, which bypasses these
// rules, and they take a document's owner from the caller's verified ID token.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
