rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Every field is paid state, so only the functions write it, through the Admin SDK.
    match /allowances/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }
  }
}
