rules_version = '2';

// A path that is not listed here is closed. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isCaller(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token stays valid for up to an hour after its user is disabled or revoked.
    // verifiedAt is when the server checked the password; auth_time can be up to an hour later.
    function hasActiveSession(user) {
      return user.get('disabled', false) == false
        && request.auth.token.get('verifiedAt', request.auth.token.auth_time) * 1000
          >= user.get('sessionsValidFrom', timestamp.value(0)).toMillis();
    }

    function isOwner(userId) {
      return isCaller(userId) && hasActiveSession(getCaller());
    }

    function isActiveAdmin(user) {
      return user.role == 'admin'
        && user.get('mustChangePassword', false) == false
        && hasActiveSession(user);
    }

    // Needs the claim and the stored role, so that a demotion acts at once.
    function isAdmin() {
      return isSignedIn()
        && request.auth.token.get('role', null) == 'admin'
        && isActiveAdmin(getCaller());
    }

    function isPreferenceUpdate(before, after) {
      let changedKeys = after.diff(before).affectedKeys();
      return changedKeys.hasOnly(['language', 'notificationsEnabled', 'announcementsReadAt'])
        && (!('language' in changedKeys) || after.language in ['az', 'en', 'ru'])
        && (!('notificationsEnabled' in changedKeys) || after.notificationsEnabled is bool)
        && (!('announcementsReadAt' in changedKeys) || after.announcementsReadAt is timestamp);
    }

    match /settings/venue {
      allow get: if true;
    }

    match /settings/reservation {
      allow get: if isSignedIn();
    }

    match /{collectionName}/{documentId} {
      allow read: if isSignedIn() && collectionName in [
        'halls', 'tables', 'mapFeatures', 'menuItems', 'announcements', 'tableAvailability', 'queues'
      ];
    }

    // A revoked or disabled user can still read this document: it is how the app finds out.
    match /users/{userId} {
      allow read: if isCaller(userId) || isAdmin();
      allow update: if isCaller(userId)
        && hasActiveSession(resource.data)
        && isPreferenceUpdate(resource.data, request.resource.data);
    }

    match /userPhotos/{userId} {
      allow read: if isOwner(userId) || isAdmin();
    }

    match /memberCards/{memberCardId} {
      allow read: if isAdmin() || isOwner(resource.data.userId);
    }

    match /transactions/{transactionId} {
      allow read: if isAdmin() || isOwner(resource.data.userId);
    }

    match /reservations/{reservationId} {
      allow read: if isAdmin() || isOwner(resource.data.userId);
    }

    match /queueEntries/{queueEntryId} {
      allow read: if isAdmin() || isOwner(resource.data.userId);
    }

    match /auditEvents/{auditEventId} {
      allow read: if isAdmin();
    }
  }
}
