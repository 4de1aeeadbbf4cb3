export default {
  title: "Vault",

  intro: {
    title: "For your eyes only",
    message:
      "Photos in the vault are encrypted and leave your gallery. Only your PIN, face or fingerprint opens them.",
    start: "Set a PIN"
  },

  setUp: {
    title: "Set up the vault",
    pin: "PIN",
    repeat: "Repeat",
    code: "Recovery"
  },

  pin: {
    enter: "Enter your PIN",
    enterCurrent: "Enter your current PIN",
    choose: "Choose a PIN",
    chooseNew: "Choose a new PIN",
    shape: "{{min}} to {{max}} digits",
    repeat: "Enter it once more",
    mismatch: "The two did not match. Start again.",
    typed: "Digits entered: {{count}}",
    erase: "Erase the last digit",
    submit: "Confirm the PIN",
    barred: "Too many wrong PINs",
    wait: "Try again in {{time}}. Keep Sandiq open.",
    change: "Change PIN",
    changed: "Your new PIN is set",
    current: "Current PIN",
    new: "New PIN"
  },

  biometrics: {
    prompt: "Open the Sandiq vault",
    face: "Open with your face",
    fingerprint: "Open with your fingerprint",
    offer: "It is quicker, and your PIN will work too.",
    turnOn: "Turn on",
    changed:
      "The faces or fingerprints on this phone have changed, so only the PIN opens the vault."
  },

  recovery: {
    title: "Recovery code",
    heading: "Your spare key",
    message:
      "If you forget your PIN, only this code opens the vault. Write it down and keep it away from this phone.",
    replaces: "Once you confirm, your earlier code stops working.",
    copy: "Copy",
    keep: "I have written it down",
    kept: "Your recovery code is ready",
    missing: "Without a recovery code, you lose these photos if you forget your PIN.",
    get: "Get a code",
    none: "Not made yet",
    renew: "Make a new one"
  },

  forgot: {
    link: "Forgot PIN?",
    title: "Restore access",
    message: "Enter the recovery code that you wrote down, then choose a new PIN.",
    hint: "{{length}} digits. Spaces do not matter.",
    noCode: "I do not have the code"
  },

  erase: {
    title: "No PIN and no recovery code?",
    message:
      "Then nobody can open this vault, not even Sandiq. You can go back and try again, or erase it and start a new one.",
    hint: "Every photo in it will be gone for good. This cannot be undone.",
    confirm: "Erase the vault",
    done: "The vault has been erased"
  },

  keyless: {
    title: "The PIN cannot be checked",
    message:
      "The phone’s secure storage did not give back the vault’s PIN or key. Your photos are still here. Restart the phone and try again, or use your recovery code."
  },

  unreadable: {
    title: "The vault could not be read",
    message: "Nothing has been changed. Try again, or restart the phone."
  },

  grid: {
    add: "Add",
    lock: "Lock the vault",
    empty: "The vault is empty",
    emptyMessage: "Photos that you move here leave the Library, albums and search.",
    choose: "Choose photos",
    damaged: "Damaged"
  },

  move: {
    action: "Move to vault",
    confirm: "Move",
    warningTitle: "The vault lives only on this phone",
    warning:
      "Its photos are in no backup. They are lost if you uninstall Sandiq or clear its storage, and they do not follow you to a new phone. Export them before you do any of that.",
    question_one: "Move {{count}} photo to the vault?",
    question_other: "Move {{count}} photos to the vault?",
    deletesOriginals: "Each original is deleted from the phone once its copy has been checked.",
    liveTitle: "Live Photos will lose their motion",
    live_one: "You chose {{count}} Live Photo. The vault keeps only the still picture.",
    live_other: "You chose {{count}} Live Photos. The vault keeps only the still pictures.",
    dropMotion: "Move as stills",
    leaveLive: "Move only the others",
    done_one: "{{count}} photo moved to the vault",
    done_other: "{{count}} photos moved to the vault",
    nothingMoved: "Nothing was moved",
    cancelled: "The move was cancelled. Your photos are still in the Library.",
    copies: {
      ios: "A copy may remain in the Photos app’s Recently Deleted, or in a cloud gallery. Delete it there too.",
      android: "A copy may remain in a cloud gallery or its trash. Delete it there too."
    },
    unconfirmed_one:
      "The phone did not confirm deleting {{count}} original, so it may show in your gallery again.",
    unconfirmed_other:
      "The phone did not confirm deleting {{count}} originals, so they may show in your gallery again.",
    skipped: "Not moved: {{photos}}. {{reason}}",
    reasons: {
      inCloud: "The original is only in the cloud. Download it in the Photos app first.",
      unreadable: "The file is empty or cannot be read.",
      tooLarge: "The file is larger than {{size}}.",
      changed: "It was changed or removed during the move.",
      badCopy: "The copy did not match the original. Try again.",
      live: "A Live Photo would lose its motion."
    },
    interruptedTitle: "A move to the vault was cut short",
    interrupted:
      "Nothing was lost. Each photo is in the vault or still in the Library, so look there and move the rest again."
  },

  export: {
    action: "Export back to library",
    question_one: "Export {{count}} photo?",
    question_other: "Export {{count}} photos?",
    message: "What you export leaves the vault, and shows in your gallery and other apps again.",
    confirm: "Export",
    done_one: "{{count}} photo is back in the Library",
    done_other: "{{count}} photos are back in the Library",
    unfinished: "Not everything was exported",
    damaged_one: "{{count}} photo is damaged and cannot be exported.",
    damaged_other: "{{count}} photos are damaged and cannot be exported.",
    stayed_one: "{{count}} photo is still safe in the vault.",
    stayed_other: "{{count}} photos are still safe in the vault.",
    notSaved: "The phone did not save a whole copy. Try again.",
    all: "Export everything"
  },

  delete: {
    action: "Delete forever",
    question_one: "Delete {{count}} photo forever?",
    question_other: "Delete {{count}} photos forever?",
    message: "The vault has no trash. This cannot be undone.",
    done_one: "{{count}} photo deleted",
    done_other: "{{count}} photos deleted"
  },

  progress: {
    checking: "Checking the photos",
    waiting: "Waiting for your answer",
    copying: "Moving to the vault",
    removing: "The copies are checked. Deleting the originals",
    exporting: "Exporting to the Library",
    tidying: "A copy came out incomplete. Let the phone delete it",
    deleting: "Deleting",
    count: "{{done, number}} of {{total, number}}",
    stop: "Stop"
  },

  loss: {
    count_one: "{{count}} photo in the vault will be lost for good.",
    count_other: "{{count}} photos in the vault will be lost for good.",
    uncounted: "Any photos in the vault will be lost for good.",
    exportFirst: "Export first"
  },

  stranded: {
    intact: "The vault is kept apart, and still opens with its PIN.",
    message: "This phone holds a vault with photos. You do not have to sign in to open it.",
    open: "Open the vault",
    which: "Which vault?",
    numbered: "Vault {{number}}"
  },

  errors: {
    code_length: "A recovery code has {{length}} digits. You have entered {{typed}}.",
    move_limit: "Move at most {{most, number}} photos at a time.",
    pin_barred: "Too many wrong PINs. Wait and try again.",
    pin_shape: "A PIN has {{min}} to {{max}} digits.",
    vault_exists: "The vault already has a PIN.",
    vault_keyless: "The vault’s key could not be read. Open the Vault tab to see what to do.",
    vault_locked: "The vault has locked. Open it and try again.",
    vault_needs_room:
      "There is no room for the copies. Free {{megabytes, number}} MB or choose fewer photos.",
    wrong_code: "This code does not open the vault. Check each digit.",
    wrong_pin_one: "Wrong PIN. {{count}} try left.",
    wrong_pin_other: "Wrong PIN. {{count}} tries left."
  }
};
