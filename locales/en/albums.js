export default {
  title: "Albums",
  newAlbum: "New album",
  name: "Album name",
  create: "Create",
  rename: "Rename",
  options: "Album options",
  none: {
    title: "No albums yet",
    message: "Gather a trip, a wedding or a whole year in a book with pages to turn."
  },
  empty: {
    title: "The pages are still blank",
    message: "Choose some photos, and Sandiq will lay them out."
  },
  gone: { title: "There is no such album", action: "See all albums" },
  discard: { title: "Discard what you typed?", confirm: "Discard", cancel: "Keep writing" },
  book: {
    show: "Book",
    showGrid: "Grid",
    previous: "Previous page",
    next: "Next page",
    place: "Page {{page, number}} of {{total, number}}"
  },
  caption: {
    label: "Caption",
    write: "{{date}}. Write a caption",
    edit: "Edit caption"
  },
  add: {
    action: "Add to album",
    photos: "Add photos",
    confirm: "Add",
    done_one: "{{count}} photo added to “{{name}}”",
    done_other: "{{count}} photos added to “{{name}}”",
    already: "Already in “{{name}}”"
  },
  remove: {
    action: "Remove from album",
    done_one: "{{count}} photo removed from the album. It is still in your Library.",
    done_other: "{{count}} photos removed from the album. They are still in your Library."
  },
  delete: {
    action: "Delete album",
    title: "Delete “{{name}}”?",
    message: "The album and its captions will be gone. Its photos stay in your Library.",
    done: "Album deleted"
  },
  cover: {
    title: "Cover",
    change: "Change cover",
    cloth: "Cloth",
    photo: "Tap a photo to put it on the cover.",
    current: "{{photo}}. On the cover"
  },
  cloths: {
    pomegranate: "Pomegranate",
    indigo: "Indigo",
    saffron: "Saffron",
    turquoise: "Turquoise",
    rose: "Rose",
    mulberry: "Mulberry"
  },
  arrange: {
    title: "Arrange",
    hint: "Hold a photo and drag it, or use the arrows.",
    up: "Move up: {{photo}}",
    down: "Move down: {{photo}}",
    toStart: "Move to the start",
    toEnd: "Move to the end",
    earlier: "Show earlier pages",
    byDate: "By date",
    byDateTitle: "Put the photos in date order?",
    byDateMessage: "The oldest comes first. This replaces the order they are in now.",
    byDateConfirm: "Put in order"
  },
  share: {
    action: "Share",
    preparing_one: "Preparing {{count}} photo…",
    preparing_other: "Preparing {{count}} photos…"
  },
  errors: {
    album_name_blank: "Give the album a name.",
    album_name_too_long: "A name can have up to {{limit}} characters.",
    caption_too_long: "A caption can have up to {{limit}} characters.",
    album_gone: "This album has been deleted.",
    not_in_album: "This photo is no longer in the album.",
    share_over_limit: "Up to {{limit}} photos can be shared at once. Select fewer in the grid.",
    share_in_cloud_one: "{{count}} photo is only in iCloud. Connect to the internet to share it.",
    share_in_cloud_other:
      "{{count}} photos are only in iCloud. Connect to the internet to share them.",
    share_no_room:
      "Sharing needs room for temporary copies. Free some space or share fewer photos.",
    share_unreadable: "A photo could not be read, so nothing was shared."
  }
};
