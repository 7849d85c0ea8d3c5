rules_version = '2';

// Whatever is not allowed here is denied. The server writes through the Admin SDK, past these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSelf(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Read live, because a token outlives a removal by up to an hour.
    function isMember() {
      return request.auth != null
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.status == 'active';
    }

    function isOwner(userId) {
      return isSelf(userId) && isMember();
    }

    function matchOf(matchId) {
      return get(/databases/$(database)/documents/matches/$(matchId)).data;
    }

    function isInMatch(matchId) {
      return isMember() && request.auth.uid in matchOf(matchId).memberIds;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, maxSize) {
      return value is string && value.trim().size() > 0 && value.size() <= maxSize;
    }

    match /users/{userId} {
      function isTagAt(tags, index) {
        return tags.size() <= index || isText(tags[index], 96);
      }

      function photoAt(photoUrl) {
        return /databases/$(database)/documents/photos/$(photoUrl.split('/')[1]);
      }

      // So a member never has more than one photo stored.
      function deletesReplacedPhoto() {
        return !changedFields().hasAny(['photoUrl']) || resource.data.photoUrl == null
          || !existsAfter(photoAt(resource.data.photoUrl));
      }

      function isProfileLocked() {
        let lockedUntil = resource.data.get('profileLockedUntil', null);
        return lockedUntil != null && lockedUntil > request.time.toMillis();
      }

      function isOwnPhoto(photoUrl) {
        return photoUrl.matches('photos/[0-9a-f-]{36}')
          && getAfter(photoAt(photoUrl)).data.ownerId == userId;
      }

      // The sizes are four times the app's limits, which count a letter with its marks as one.
      function isProfile(user) {
        return isText(user.displayName, 160)
          && !user.displayName.lower().matches('[\\pZ\\pP\\pC]*former[\\pZ\\pP\\pC]*member[\\pZ\\pP\\pC]*')
          && isText(user.team, 160)
          && (user.title == null || isText(user.title, 240))
          && (user.photoUrl == null || isOwnPhoto(user.photoUrl))
          && user.tags is list && user.tags.size() <= 5
          && isTagAt(user.tags, 0) && isTagAt(user.tags, 1) && isTagAt(user.tags, 2)
          && isTagAt(user.tags, 3) && isTagAt(user.tags, 4);
      }

      function arePreferences(user) {
        return user.defaultRadiusM is int && user.defaultRadiusM >= 200 && user.defaultRadiusM <= 3000
          && user.defaultTarget in ['company', 'open']
          && hasExactly(user.notifications, ['matches', 'messages', 'plans', 'reminders', 'ratings', 'email'])
          && user.notifications.values().hasOnly([true, false])
          && user.get('diet', null) in [null, 'vegetarian', 'vegan', 'halal', 'kosher', 'gluten_free']
          && user.sharesDiagnostics is bool
          && (user.pushToken == null || isText(user.pushToken, 200));
      }

      function isAllowedEdit() {
        let profile = ['displayName', 'team', 'title', 'photoUrl', 'tags'];
        let preferences = ['defaultRadiusM', 'defaultTarget', 'notifications', 'diet', 'sharesDiagnostics', 'pushToken'];
        return changedFields().hasOnly(profile.concat(preferences))
          && (!changedFields().hasAny(profile) || (isProfile(request.resource.data) && !isProfileLocked()))
          && deletesReplacedPhoto()
          && arePreferences(request.resource.data);
      }

      // Also when locked out, which is how the app learns of it.
      allow get: if isSelf(userId);
      allow update: if isOwner(userId) && isAllowedEdit();
    }

    // A photo's id can't be guessed, and only its owner's card gives it out.
    match /photos/{photoId} {
      allow get: if isMember();
      allow create: if isOwner(request.resource.data.ownerId)
        && hasExactly(request.resource.data, ['ownerId', 'jpegBase64'])
        && isText(request.resource.data.jpegBase64, 100000)
        && request.resource.data.jpegBase64.matches('/9j/[A-Za-z0-9+/=]+')
        && getAfter(/databases/$(database)/documents/users/$(request.auth.uid)).data.photoUrl == 'photos/' + photoId;
      allow delete: if isOwner(resource.data.ownerId);
    }

    match /config/app {
      allow get: if request.auth != null;
    }

    match /companies/{companyId} {
      allow get: if isMember()
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.companyId == companyId;
    }

    match /slots/{slotId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /repeats/{seriesId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /matches/{matchId} {
      allow read: if isMember() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        function isOwnText(message) {
          return hasExactly(message, ['id', 'clientId', 'matchId', 'senderId', 'type', 'body', 'payload', 'sentAt'])
            && message.id == messageId && message.clientId == messageId && message.matchId == matchId
            // The server's ids never start like this, so nobody can take one ahead of it.
            && messageId.matches('text-[0-9a-f-]{36}')
            && message.senderId == request.auth.uid && message.sentAt == request.time
            && message.type == 'text' && message.payload == null && isText(message.body, 2000);
        }

        allow read: if isInMatch(matchId);
        allow create: if isInMatch(matchId) && matchOf(matchId).state != 'cancelled'
          && matchOf(matchId).cards.size() > 1 && isOwnText(request.resource.data);
      }

      match /ladderResults/{resultId} {
        allow read: if isInMatch(matchId);
      }

      // Answers reach a round's document only when it closes.
      match /balanceRounds/{roundId} {
        allow read: if isInMatch(matchId);

        match /answers/{userId} {
          allow get: if isOwner(userId);
        }
      }
    }

    match /readMarks/{markId} {
      function isReadMark(mark) {
        return hasExactly(mark, ['userId', 'matchId', 'readUpTo'])
          && markId == mark.userId + '_' + mark.matchId && mark.readUpTo is number;
      }

      allow read: if isOwner(resource.data.userId);
      allow create, update: if isSelf(request.resource.data.userId)
        && isInMatch(request.resource.data.matchId) && isReadMark(request.resource.data);
    }

    // A rating's note is in a document of its own, which nobody reads.
    match /ratings/{ratingId} {
      allow read: if isOwner(resource.data.raterId);
    }

    match /missedMeals/{missedId} {
      allow read: if isOwner(resource.data.reporterId);
    }

    match /calendarEntries/{entryId} {
      allow read: if isOwner(resource.data.userId);
    }

    match /blocks/{blockId} {
      function isBlock(block) {
        return hasExactly(block, ['blockerId', 'blockedId', 'matchId', 'createdAt'])
          && blockId == block.blockerId + '_' + block.blockedId && block.blockedId != block.blockerId
          && matchOf(block.matchId).memberIds.hasAll([block.blockerId, block.blockedId])
          && block.createdAt == request.time;
      }

      allow read, delete: if isOwner(resource.data.blockerId);
      allow create: if isOwner(request.resource.data.blockerId) && isBlock(request.resource.data);
    }

    match /notices/{noticeId} {
      allow read: if isOwner(resource.data.userId);
      allow update: if isOwner(resource.data.userId)
        && changedFields().hasOnly(['read']) && request.resource.data.read == true;
    }
  }
}
