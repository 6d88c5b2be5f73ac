export const transfer = {
  action: 'Transfer',
  subtitle: 'Phone to phone, no internet',
  modes: { send: 'Send', receive: 'Receive' },
  deviceTag: 'Device {{tag}}',
  editDeviceName: 'Edit device name',
  quotedName: '“{{name}}”',
  waitingFor: 'Waiting for {{peerName}}',
  completed: 'Transfer completed',
  cancel: 'Cancel transfer',
  duration: { seconds: '{{seconds}} s', minutes: '{{minutes}} min', hours: '{{hours}} h {{minutes}} min' },
  statistics: {
    contacts_one: 'Contact',
    contacts_other: 'Contacts',
    photos_one: 'Photo',
    photos_other: 'Photos',
    size: 'Size',
  },
  noBooks: {
    title: 'Nothing to send yet',
    message: 'Create or import a book first, or get one from another phone.',
    receive: 'Receive a book',
  },
  send: {
    title: 'Send contacts',
    what: 'What to send',
    change: 'Change what to send',
    fromBook: 'From “{{name}}”',
    includePhotos: 'Include photos',
    includeNotes: 'Include notes',
    photoCount_one: '{{count, number}} photo',
    photoCount_other: '{{count, number}} photos',
    estimate: 'About {{duration}} over Bluetooth',
    slowEstimate: 'About {{duration}} over Bluetooth, faster on shared Wi-Fi',
    largeEstimate:
      'This is over 50 MB, about {{duration}} over Bluetooth. Put both phones on the same Wi-Fi, or leave out the photos.',
    empty: 'There are no contacts here to send. Add some, or choose another book.',
    asFile: 'Send as a file instead',
  },
  scope: {
    book: 'A whole book',
    bookDescription: 'With all its groups',
    contacts: 'Single contacts',
    chooseBook: 'Choose a book',
  },
  peers: {
    title: 'Nearby devices',
    scanning: 'Looking…',
    consentTitle: 'Send over Bluetooth',
    consentMessage: 'On the other phone, open Transfer and tap Receive. Your contacts never touch the internet.',
    find: 'Find nearby devices',
    hint: 'On the other phone, open Transfer and tap Receive. It shows its four-character tag.',
    noneTitle: 'Nobody found yet',
    noneMessage: 'On the other phone, open Transfer and tap Receive. Keep its screen on and hold the phones close.',
    proximity: { veryClose: 'Very close', nearby: 'Nearby', far: 'Far away' },
  },
  history: {
    title: 'Recently sent',
    states: {
      pending: 'Connecting',
      offered: 'Waiting',
      transferring: 'Sending',
      completed: 'Completed',
      rejected: 'Rejected',
      failed: 'Failed',
    },
  },
  warnings: {
    largePackage: {
      title: 'This is over 50 MB',
      message:
        'Sending {{size}} takes about {{duration}} over Bluetooth. It’s much quicker on the same Wi-Fi, or without photos.',
    },
    wifiOff: {
      title: 'Wi-Fi would be faster',
      message:
        'This phone isn’t on Wi-Fi, and {{size}} takes about {{duration}} over Bluetooth. Join the same Wi-Fi or hotspot on both phones, or continue without it. No internet is needed.',
    },
  },
  code: {
    caption: 'Both phones should show',
    label: 'Code {{digits}}',
    encrypted: 'Encrypted',
    match: 'Codes match',
    differ: 'Codes differ',
  },
  sending: {
    title: 'Sending',
    preparing: 'Getting ready',
    preparedPhotos: 'Photo {{position, number}} of {{total, number}}',
    connecting: 'Connecting to {{peerName}}',
    connectingMessage: 'Keep both phones close and awake.',
    compareTitle: 'Compare the codes',
    compareMessage: 'Check that {{peerName}} shows the same code before any contacts are sent.',
    waitingMessage: 'Sending starts when the other person taps Accept.',
    progressTitle: 'Sending {{packageName}}',
    progressSubtitle: 'to {{peerName}} • keep both screens on',
    completed: 'Sent {{packageName}} to {{peerName}}.',
    goBack: 'Go back',
  },
  receive: {
    starting: 'Starting Bluetooth…',
    visible: 'Visible nearby as',
    instructions: 'On the other phone, open Transfer and tap this tag. Keep this screen open.',
    safety: 'Nothing arrives until you accept, and your own contacts stay as they are.',
    importFile: 'Import a file instead',
  },
  offer: {
    title: '{{peerName}} wants to send {{packageName}}',
    codeCaption: 'Accept only if both phones show',
    accept: 'Accept',
    reject: 'Reject',
  },
  receiving: {
    title: 'Receiving',
    waitingMessage: 'The transfer starts when the other person taps “Codes match”.',
    progressTitle: 'Receiving {{packageName}}',
    progressSubtitle: 'from {{peerName}} • keep both screens on',
    completed: 'Saved {{packageName}} from {{peerName}} in Received, ready to merge or keep.',
    viewContacts: 'View contacts',
    nothingSaved: 'Nothing was saved, and your books haven’t changed.',
    receiveAgain: 'Back to Receive',
  },
  progress: {
    total: 'of {{size}}',
    remaining: 'Left',
    codesMatched: 'Codes matched',
    saving: 'Checking and saving',
    usingBluetooth: 'Using Bluetooth. Photos go faster when both phones are on the same Wi-Fi.',
    usingWifi: 'Using Wi-Fi, straight between the two phones and still encrypted.',
  },
  stop: {
    title: 'Stop the transfer?',
    message: 'What has arrived so far will be discarded.',
    confirm: 'Stop',
    cancel: 'Keep going',
  },
  problems: {
    poweredOff: {
      title: 'Bluetooth is off',
      message: 'The phones find each other over Bluetooth. Turn it on to continue.',
    },
    permissionDenied: {
      title: 'Allow Bluetooth',
      message:
        'Cardshelf needs it to reach the other phone. In Settings, allow Bluetooth or Nearby devices (Location on older Android).',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This version of Android finds Bluetooth devices only with Location on. Turn it on and try again. Cardshelf never reads where you are.',
    },
    unsupported: {
      title: 'Bluetooth isn’t available',
      message: 'This device doesn’t have the kind of Bluetooth that a transfer needs. Use a file instead.',
    },
    cannotAdvertise: {
      title: 'This phone can’t be made visible',
      message:
        'Turn Bluetooth off and on, then try again. Some phones can only send: in that case, ask for the contacts as a file.',
    },
    unreachable: {
      title: 'Couldn’t reach {{peerName}}',
      message: 'Move closer, check that Receive is still open on the other phone, and try again.',
    },
    busy: { title: '{{peerName}} is busy', message: 'It’s in another transfer. Try again when that one has finished.' },
    disconnected: {
      title: 'Transfer failed',
      message: 'The connection to {{peerName}} was lost. Move closer, keep both screens on and try again.',
    },
    timedOut: {
      title: 'Transfer timed out',
      message: 'Nothing happened for five minutes. Try again when both of you are ready.',
    },
    rejected: { title: 'Transfer rejected', message: '{{peerName}} didn’t accept, so no contacts were sent.' },
    cancelled: { title: 'Transfer canceled', message: 'You stopped the transfer before it finished.' },
    peerCancelled: { title: 'Transfer canceled', message: '{{peerName}} stopped the transfer before it finished.' },
    codesDiffer: {
      title: 'The codes didn’t match',
      message: 'This may have been someone else’s phone, so the transfer was stopped. Check the tag and try again.',
    },
    peerNewer: {
      title: 'Update Cardshelf',
      message: 'The other phone has a newer version. Update the app on this phone, or use a file instead.',
    },
    peerOlder: {
      title: 'The other phone needs an update',
      message: 'It has an older version of Cardshelf. Update the app there, or use a file instead.',
    },
    corrupted: {
      title: 'Transfer failed',
      message: 'Some data was damaged on the way, so the transfer was stopped. Please try again.',
    },
    tooLarge: {
      title: 'Too large to transfer',
      message:
        'A transfer holds up to 200 MB and 100,000 contacts, and no more than was offered. Send fewer contacts, or leave out the photos.',
    },
    diskFull: { title: 'This phone is out of storage', message: 'Free up some space, or try again without photos.' },
    peerDiskFull: {
      title: '{{peerName}} is out of storage',
      message: 'Free up some space on it, or try again without photos.',
    },
    tooManyAttempts: {
      title: 'Receiving is paused',
      message: 'Several connections to this phone broke off, so it’s no longer visible. Move closer and try again.',
    },
    unexpected: { title: 'That didn’t work', message: 'Your contacts are safe. Please try again.' },
  },
} as const;
